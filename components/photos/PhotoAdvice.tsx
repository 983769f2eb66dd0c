import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import User from 'lucide-react-native/icons/user-round';
import { Fact } from '@/components/member/Fact';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { t } from '@/i18n';

export function PhotoAdvice() {
  return (
    <Card>
      <SectionLabel title={t('photos.advice.title')} />
      <Fact icon={Sun} text={t('photos.advice.face')} />
      <Fact icon={User} text={t('photos.advice.alone')} />
      <Fact icon={Sparkles} text={t('photos.advice.life')} />
    </Card>
  );
}
