import Inbox from 'lucide-react-native/icons/inbox';
import PenLine from 'lucide-react-native/icons/pen-line';
import Share from 'lucide-react-native/icons/share';
import { Fact } from '@/components/member/Fact';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { INVITATION_DAYS } from '@/domain/vouching/invitation';
import { t } from '@/i18n';

export const HowItWorks = () => (
  <Card>
    <SectionLabel title={t('vouching.steps.title')} />
    <Fact icon={PenLine} text={t('vouching.steps.write')} />
    <Fact icon={Share} text={t('vouching.steps.share')} />
    <Fact icon={Inbox} text={t('vouching.steps.enter', { days: INVITATION_DAYS })} />
  </Card>
);
