import Hourglass from 'lucide-react-native/icons/hourglass';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useChange } from '@/hooks/server/useChange';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

export function PauseOnLapseRow() {
  const { mutate } = useChange('pause.setOnLapse');
  return (
    <SwitchRow
      icon={Hourglass}
      title={t('pause.onLapse.title')}
      subtitle={t('pause.onLapse.subtitle')}
      value={useMe().user.pauseOnLapse}
      onChange={(on) => mutate({ on })}
    />
  );
}
