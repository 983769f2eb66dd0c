import { isDue, type Outgoing } from '@/domain/chat/outgoing';
import { isRefusal, isTransient, messageOf, Refusal, refuse } from '@/domain/errors';
import { SECOND } from '@/domain/time';
import { useConnection } from '@/store/connection';
import { changeOutgoing, findOutgoing } from '@/store/outbox';
import { call } from '../api';
import { mediaStore } from '../providers/media';
import { forgetChat } from './forget';
import { outgoingPhotoUri } from './outbox';

const LONGEST_PAUSE = 15 * SECOND;
/** A message waits for a connection without end, but a fault must not hold up its chat for good. */
const TRIES_AFTER_FAULTS = 5;

const chatsInProgress = new Set<string>();

const isWaiting = (id: string) => findOutgoing((item) => item.id === id).length > 0;

async function uploaded(id: string, photo: NonNullable<Outgoing['photo']>) {
  if (photo.key) return { ...photo, key: photo.key };
  const uri = (await outgoingPhotoUri(id)) ?? refuse('photoLeftDevice');
  const key = await mediaStore()
    .upload({ uri, purpose: 'chat' })
    .catch((error: unknown) => {
      throw error instanceof Refusal ? error : new Refusal('photoNotUploaded');
    });
  changeOutgoing(id, { photo: { ...photo, key } });
  return { ...photo, key };
}

async function send({ id, matchId, text, quote, photo }: Outgoing): Promise<void> {
  const stored = photo ? await uploaded(id, photo) : undefined;
  if (!isWaiting(id)) return;
  const { seq } = await call('chat.send', { id, matchId, text, photo: stored, prompt: quote?.q });
  changeOutgoing(id, { seq });
}

/** Grows with each failure, and ends early when the connection comes back. */
function pauseAfter(failures: number): Promise<void> {
  return new Promise((resolve) => {
    const resume = () => {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    };
    const timer = setTimeout(resume, Math.min(LONGEST_PAUSE, (SECOND / 4) * 2 ** failures));
    const unsubscribe = useConnection.subscribe((now, before) => {
      if (now.online > before.online || now.reachable > before.reachable) resume();
    });
  });
}

/** Tries one message until it is sent, fails for good or leaves the outbox. */
async function deliver(id: string): Promise<void> {
  for (let failures = 0, faults = 0; ; failures++) {
    const [item] = findOutgoing((outgoing) => outgoing.id === id);
    if (!item) return;
    try {
      return await send(item);
    } catch (error) {
      if (isRefusal(error, 'memberUnavailable')) return forgetChat(item.matchId);
      const isFault = isRefusal(error, 'internal', 'photoNotUploaded');
      const mayPass = isFault ? ++faults < TRIES_AFTER_FAULTS : isTransient(error);
      if (!mayPass) return changeOutgoing(id, { failure: messageOf(error) });
    }
    await pauseAfter(failures);
  }
}

/** Starts on the first waiting message of each chat. The rest follow it one at a time. */
export function deliverOutbox(): void {
  for (const { id, matchId } of findOutgoing(isDue)) {
    if (chatsInProgress.has(matchId)) continue;
    chatsInProgress.add(matchId);
    void deliver(id).finally(() => {
      chatsInProgress.delete(matchId);
      deliverOutbox();
    });
  }
}
