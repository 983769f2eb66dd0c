import { INTROS, type Intro } from '@/domain/member/user';
import { useChange } from '@/hooks/server/useChange';
import { useMe } from './useMe';

/** A one-time moment is due once those before it have been seen. */
export function useIntro(intro: Intro) {
  const { seenIntros } = useMe().user;
  // If the server does not hear of it, it simply plays again next time.
  const { isIdle, mutate } = useChange('members.finishIntro', { onError: () => undefined });
  const firstUnseen = INTROS.find((known) => !seenIntros.includes(known));
  return { isDue: isIdle && intro === firstUnseen, finish: () => mutate({ intro }) };
}
