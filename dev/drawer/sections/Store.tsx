import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { STORE_EVENTS, type StoreAccount } from '@/dev/billing/account';
import { askAsBuyer, pickStoreAccount, useStoreAccount } from '@/dev/billing/device';
import { describePlan, planRows } from '@/dev/billing/planRows';
import { space } from '@/constants/theme';
import { showError } from '@/hooks/server/useChange';
import { useVisitor } from '@/hooks/session/useMe';

import { ActionRow } from '../ActionRow';
import { Section, type SectionProps } from '../Section';

const PAYMENT_OPTIONS = [
  { value: 'paid', label: 'Pay' },
  { value: 'refused', label: 'Refuse' },
  { value: 'pending', label: 'Pending' },
] as const;

function Buyer({ account, onChange }: { account: StoreAccount; onChange: () => void }) {
  const [name, setName] = useState(account.name);
  const pick = () => pickStoreAccount(name.trim().toLowerCase()).then(onChange);
  return (
    <View style={styles.buyer}>
      <TextField
        label="Store account"
        hint={describePlan(account)}
        value={name}
        onChangeText={setName}
        onSubmitEditing={pick}
        trailing={name !== account.name && <TextButton label="Switch" onPress={pick} />}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Text variant="captionStrong">Next payment</Text>
      <Segmented
        label="Next payment"
        options={PAYMENT_OPTIONS}
        value={account.nextPayment}
        onChange={(nextPayment) => askAsBuyer('card', { nextPayment }).then(onChange, showError)}
      />
    </View>
  );
}

export function Store({ close }: SectionProps) {
  const { data: account, refetch } = useStoreAccount();
  if (useVisitor()?.user.status !== 'accepted' || !account) return null;
  return (
    <Section title="Store">
      <Buyer key={account.name} account={account} onChange={() => refetch()} />
      {account.awaitingApproval && (
        <ActionRow
          icon={BadgeCheck}
          title="Approve the pending payment"
          run={() => askAsBuyer('approve', {})}
          onDone={close}
        />
      )}
      {planRows(account, STORE_EVENTS, close)}
    </Section>
  );
}

const styles = StyleSheet.create({
  buyer: { gap: space.sm, paddingVertical: space.md },
});
