import type { PropsWithChildren } from 'react';
import { SelfieRow } from '@/components/selfie/SelfieRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { InvitationRow } from '@/components/vouching/InvitationRow';
import { strengthOf } from '@/domain/profile/strength';
import { useMe } from '@/hooks/session/useMe';
import { useMyProfile } from '@/hooks/session/useMyProfile';

/** Sits under the strength meter, and does not repeat what the meter already suggests. */
export function TrustRows({ children }: PropsWithChildren) {
  const { user } = useMe();
  const { data: profile } = useMyProfile();
  const isSuggested = profile && strengthOf(user, profile).next?.name === 'selfie';
  return (
    <ListGroup>
      {children}
      {(!isSuggested || user.selfie?.refusal) && <SelfieRow />}
      <InvitationRow />
    </ListGroup>
  );
}
