import { randomUUID } from 'node:crypto';
import type { Setting } from '@/domain/member/visibility';
import { DEFAULT_PREFERENCES, type Preferences, type PushEvent } from '@/domain/push';
import { deliveryFault, finishAll } from '../core/faults';
import { collection, readAll, type Writer } from '../core/firestore';
import type { Server } from '../core/server';
import { defineJob } from '../jobs/queue';
import { readVisible } from '../members/encounters';

/** `devices/{hash of the token}`, so that a token belongs to one account at a time. */
interface Device {
  userId: string;
  token: string;
  registeredAt: number;
}

export const devices = collection<Device>('devices');
export const preferences = collection<Partial<Preferences>>('preferences');

const NEWEST_DEVICES = 10;
const PREVIEW_LENGTH = 160;

interface Notice extends Omit<PushEvent, 'id'> {
  toId: string;
  /** Its beginning replaces the body for someone who has turned previews on. */
  preview?: string;
  /** The member it tells of. It is dropped if by then the recipient may not see them there. */
  about?: { id: string; setting: Setting };
}

export const sendPush = defineJob<Notice & { id: string }>({
  kind: 'sendPush',
  maxAttempts: 3,
  async run(server, { toId, preview = '', about, ...event }) {
    const { push } = server.providers;
    if (!push) return;
    const registered = await devices(server)
      .where('userId', '==', toId)
      .orderBy('registeredAt', 'desc')
      .limit(NEWEST_DEVICES)
      .get();
    if (registered.empty) return;

    const [stored] = await readAll(server.db, [preferences(server).doc(toId)]);
    const wanted = { ...DEFAULT_PREFERENCES, ...stored, application: true, account: true };
    if (!wanted[event.kind]) return;
    if (about && (await readVisible(server, toId, [about.id], about.setting)).length === 0) return;

    const excerpt = Array.from(preview).slice(0, PREVIEW_LENGTH).join('');
    const body = wanted.previews && excerpt ? excerpt : event.body;
    await finishAll(
      registered.docs.map(async (device) => {
        const outcome = await push
          .send(device.data().token, { ...event, body })
          .catch((error: unknown) => Promise.reject(deliveryFault('push', error)));
        if (outcome === 'gone') await device.ref.delete();
      }),
    );
  },
});

/** Sends a push once the writer's changes are committed. */
export function notify(server: Server, writer: Writer, notice: Notice): void {
  sendPush.enqueue(server, writer, { ...notice, id: randomUUID() });
}
