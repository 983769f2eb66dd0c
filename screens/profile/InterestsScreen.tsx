import { IntentionsEditor } from '@/components/intentions/IntentionsEditor';
import { InterestsFields, InterestsTally } from '@/components/intentions/InterestsFields';
import { t } from '@/i18n';

export function InterestsScreen() {
  return (
    <IntentionsEditor
      title={t('intentions.interests.title')}
      Fields={InterestsFields}
      Tally={InterestsTally}
    />
  );
}
