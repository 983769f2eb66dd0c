import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import User from 'lucide-react-native/icons/user-round';
import { Points } from '@/components/ui/Points';
import { t } from '@/i18n';

export function PhotoAdvice() {
  return (
    <Points
      title={t('photos.advice.title')}
      points={[
        [Sun, t('photos.advice.face')],
        [User, t('photos.advice.alone')],
        [Sparkles, t('photos.advice.life')],
      ]}
    />
  );
}
