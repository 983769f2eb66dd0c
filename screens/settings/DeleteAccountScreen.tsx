import { useFocusEffect } from 'expo-router';
import { ConfirmDeletion } from '@/components/account/ConfirmDeletion';
import { Farewell } from '@/components/account/Farewell';
import { SignInToDelete } from '@/components/account/SignInToDelete';
import { useVisitor } from '@/hooks/session/useMe';
import { forgetReturn, useDeletion } from '@/store/deletion';

export function DeleteAccountScreen() {
  const me = useVisitor();
  const farewell = useDeletion((deletion) => deletion.farewell);
  useFocusEffect(forgetReturn);

  if (me) return <ConfirmDeletion />;
  return farewell ? <Farewell {...farewell} /> : <SignInToDelete />;
}
