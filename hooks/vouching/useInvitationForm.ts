import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { messageOf } from '@/domain/errors';
import { invitationSchema } from '@/domain/vouching/schema';
import { useChange } from '@/hooks/server/useChange';
import { haptics } from '@/services/haptics';
import { BLANK_INVITATION, useInvitationDraft } from '@/store/invitationDraft';

export function useInvitationForm(onCreated: () => void) {
  const [id, setId] = useState(randomUUID);
  const [showsErrors, setShowsErrors] = useState(false);
  const draft = useInvitationDraft();
  const checked = invitationSchema.safeParse({ id, ...draft });
  const issues = showsErrors ? checked.error?.issues : [];

  const { mutate, isPending, error } = useChange('vouching.invite', {
    refreshes: ['vouching.mine'],
    onSuccess() {
      haptics.success();
      onCreated();
      setId(randomUUID());
      setShowsErrors(false);
      useInvitationDraft.setState(BLANK_INVITATION);
    },
    onError: () => undefined,
  });

  return {
    field: (name: keyof typeof draft) => ({
      value: draft[name],
      onChangeText: (text: string) => useInvitationDraft.setState({ [name]: text }),
      error: issues?.find(({ path }) => path[0] === name)?.message,
    }),
    refusal: error && messageOf(error),
    isPending,
    submit() {
      setShowsErrors(true);
      if (checked.success) mutate(checked.data);
    },
  };
}
