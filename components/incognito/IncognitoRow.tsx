import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useIncognito } from '@/hooks/incognito/useIncognito';
import { t } from '@/i18n';

export function IncognitoRow() {
  const { on, setOn } = useIncognito();
  return (
    <SwitchRow
      icon={VenetianMask}
      title={t('incognito.title')}
      subtitle={t('incognito.summary')}
      value={on}
      onChange={setOn}
    />
  );
}
