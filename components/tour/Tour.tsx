import { useIsFocused } from '@react-navigation/native';
import { TourCards } from '@/components/tour/TourCards';
import { Overlay } from '@/components/ui/Overlay';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useIntro } from '@/hooks/session/useIntro';
import { t } from '@/i18n';

export function Tour() {
  const focused = useIsFocused();
  const { isDue, finish } = useIntro('tour');
  return (
    <Overlay centered visible={isDue && focused} label={t('tour.title')} onClose={finish}>
      {(opacity) => (
        <ThemeScope name="plum">
          <TourCards opacity={opacity} onFinish={finish} />
        </ThemeScope>
      )}
    </Overlay>
  );
}
