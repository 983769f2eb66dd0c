import Eye from 'lucide-react-native/icons/eye';
import Info from 'lucide-react-native/icons/info';
import PenLine from 'lucide-react-native/icons/pen-line';
import { Banner } from '@/components/ui/Banner';
import type { Decision } from '@/hooks/review/useDecision';
import { t } from '@/i18n';

interface CautionProps {
  decision: Decision;
  reader: string | undefined;
  onMoveOn: () => void;
}

/** The most pressing reason, if there is one, to hold off deciding. */
export function Caution({ decision, reader, onMoveOn }: CautionProps) {
  if (decision.isGone) {
    const action = { label: t('review.moveOn'), onPress: onMoveOn };
    return <Banner icon={Info} message={t('review.gone')} action={action} />;
  }
  if (decision.isOwn) return <Banner icon={Info} message={t('errors.ownCase')} />;
  if (decision.outdated) {
    const action = { label: t('review.caughtUp'), onPress: decision.catchUp };
    return <Banner icon={PenLine} message={t('errors.applicationChanged')} action={action} />;
  }
  return reader ? <Banner icon={Eye} message={t('review.alsoOpen', { name: reader })} /> : null;
}
