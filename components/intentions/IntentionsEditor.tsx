import type { ComponentType } from 'react';
import { FormLoader } from '@/components/application/FormLoader';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { Intentions } from '@/domain/intentions/intentions';
import { useIntentionsForm, type IntentionsForm } from '@/hooks/intentions/useIntentionsForm';
import { useMyProfile } from '@/hooks/session/useMyProfile';
import { t } from '@/i18n';

interface IntentionsEditorProps {
  title: string;
  Fields: ComponentType<IntentionsForm>;
  /** Stays in view beside the title. */
  Tally?: ComponentType<IntentionsForm>;
}

export function IntentionsEditor(props: IntentionsEditorProps) {
  return (
    <FormLoader query={useMyProfile()}>
      {(profile) => profile && <Editor {...props} stored={profile.intentions} />}
    </FormLoader>
  );
}

function Editor({ title, Fields, Tally, stored }: IntentionsEditorProps & { stored: Intentions }) {
  const form = useIntentionsForm(stored);
  return (
    <Screen
      scroll
      header={<Header title={title} back="/" actions={Tally && <Tally {...form} />} />}
      footer={<Button label={t('common.save')} loading={form.saving} onPress={form.save} />}
    >
      <Fields {...form} />
    </Screen>
  );
}
