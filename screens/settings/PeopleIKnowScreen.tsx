import { HiddenNumbers } from '@/components/hiding/HiddenNumbers';
import { HidingFacts } from '@/components/hiding/HidingFacts';
import { NumbersForm } from '@/components/hiding/NumbersForm';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';

export function PeopleIKnowScreen() {
  return (
    <Screen scroll header={<Header title={t('hiding.title')} back="/settings" />}>
      <Text tone="muted">{t('hiding.intro')}</Text>
      <NumbersForm />
      <HiddenNumbers />
      <HidingFacts />
    </Screen>
  );
}
