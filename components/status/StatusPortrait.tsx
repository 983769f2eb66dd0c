import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import { OwnPortrait } from '@/components/member/OwnPortrait';
import { Hero } from '@/components/ui/Hero';
import { Pill } from '@/components/ui/Pill';
import { useMyCard } from '@/hooks/session/useMyProfile';
import { t } from '@/i18n';

const ICONS = { waitlisted: Hourglass, changes_requested: Pencil };

export function StatusPortrait({ status }: { status: keyof typeof ICONS }) {
  const card = useMyCard();
  const title = card ? t(`status.${status}.title`, { name: card.firstName }) : null;
  return (
    <Hero level={1} title={title} message={t(`status.${status}.message`)}>
      <OwnPortrait />
      <Pill tone="gold" icon={ICONS[status]} label={t(`status.${status}.label`)} />
    </Hero>
  );
}
