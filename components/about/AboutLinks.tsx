import { router } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sprout from 'lucide-react-native/icons/sprout';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { t } from '@/i18n';

const PAGES = ['values', 'safety', 'terms', 'privacy'] as const;
export type AboutPage = (typeof PAGES)[number];

export const PAGE_ICONS = {
  values: Sprout,
  safety: ShieldCheck,
  terms: ScrollText,
  privacy: LockKeyhole,
};

export const isAboutPage = (name: string): name is AboutPage => PAGES.some((page) => page === name);

export function AboutLinks({ except }: { except?: AboutPage }) {
  return (
    <>
      <SectionLabel title={t('settings.about')} />
      <ListGroup>
        {PAGES.filter((page) => page !== except).map((page) => (
          <ListRow
            key={page}
            role="link"
            icon={PAGE_ICONS[page]}
            title={t(`settings.pages.${page}`)}
            onPress={() => router.push(`/about/${page}`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
