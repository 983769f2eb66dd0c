import { IntentionsEditor } from '@/components/intentions/IntentionsEditor';
import { IntentionsFields } from '@/components/intentions/IntentionsFields';
import { t } from '@/i18n';

export function IntentionsScreen() {
  return <IntentionsEditor title={t('intentions.title')} Fields={IntentionsFields} />;
}
