import Inbox from 'lucide-react-native/icons/inbox';
import PenLine from 'lucide-react-native/icons/pen-line';
import Share from 'lucide-react-native/icons/share';
import { Points } from '@/components/ui/Points';
import { INVITATION_DAYS } from '@/domain/vouching/invitation';
import { t } from '@/i18n';

export const HowItWorks = () => (
  <Points
    title={t('vouching.steps.title')}
    points={[
      [PenLine, t('vouching.steps.write')],
      [Share, t('vouching.steps.share')],
      [Inbox, t('vouching.steps.enter', { days: INVITATION_DAYS })],
    ]}
  />
);
