import settings from '@settings';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import type { Answer, Call } from '@/domain/envelope';
import { refuse } from '@/domain/errors';
import { SECOND } from '@/domain/time';
import type { InputOf, OperationName, ReplyOf } from '@/functions/features';
import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';
import { setServerTime } from './clock';
import { auth, firebaseApp } from './firebase';

export type { InputOf, OperationName, ReplyOf };

const TRIES_WHEN_BUSY = 3;
const REQUEST_TIMEOUT = 30 * SECOND;

const api = httpsCallableFromURL<Call, Answer>(getFunctions(firebaseApp), settings.apiUrl, {
  timeout: REQUEST_TIMEOUT,
});

async function reach(request: Call): Promise<Answer> {
  // When the token cannot be renewed the SDK calls without one, which would read as signed out.
  await auth.authStateReady();
  await auth.currentUser?.getIdToken();
  return (await api(request)).data;
}

async function sendRequest(request: Call, triesLeft = TRIES_WHEN_BUSY): Promise<unknown> {
  if (!useConnection.getState().online) refuse('offline');
  const sentAt = Date.now();
  const senderId = useSession.getState().userId;
  const answer = await reach(request).catch(() => null);
  useConnection.setState({ reachable: answer !== null });
  if (!answer) refuse('unreachable');
  // Exceeding the timeout means that the app was suspended, so `answer.now` is stale.
  if (Date.now() - sentAt < REQUEST_TIMEOUT) setServerTime(answer.now);
  // After an account switch, the new account must neither receive this reply nor retry the request.
  const currentUserId = useSession.getState().userId;
  if (senderId && currentUserId && currentUserId !== senderId) refuse('signedOut');
  if ('reply' in answer) return answer.reply;

  const { code, details } = answer.refusal;
  if (code === 'busy' && triesLeft > 1) return sendRequest(request, triesLeft - 1);
  return refuse(code, details);
}

/** Runs a server operation. It rejects only with a `Refusal`, whose message is fit to show. */
export function call<Name extends OperationName>(
  name: Name,
  input: InputOf<Name>,
): Promise<ReplyOf<Name>> {
  // The SDK would send an undefined field as null.
  return sendRequest({ name, input: JSON.parse(JSON.stringify(input)) }) as Promise<ReplyOf<Name>>;
}
