import Pause from 'lucide-react-native/icons/circle-pause';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePause } from '@/hooks/pause/usePause';
import { t } from '@/i18n';

export function PauseRow({ of }: { of: 'member' | 'applicant' }) {
  const { on, setOn } = usePause();
  return (
    <SwitchRow
      icon={Pause}
      title={t(`pause.${of}.title`)}
      subtitle={t(`pause.${of}.subtitle`)}
      value={on}
      onChange={setOn}
    />
  );
}
