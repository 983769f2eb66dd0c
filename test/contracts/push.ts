import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import type { PushEvent } from '@/domain/push';
import type { PushServer } from '@/functions/providers/interfaces';

interface PushHarness {
  /** Resolves to the token of a device that has had no events. */
  newDevice(): Promise<string>;
  received(token: string): Promise<PushEvent[]>;
  uninstall(token: string): Promise<unknown>;
}

const newEvent = (): PushEvent => ({
  id: randomUUID(),
  kind: 'match',
  title: 'It’s a match',
  body: 'You and Renée chose each other.',
  path: '/matches',
});

export function pushContract(push: PushServer, { newDevice, received, uninstall }: PushHarness) {
  test('delivers the whole event, to its device alone', async () => {
    const [token, other, event] = [await newDevice(), await newDevice(), newEvent()];
    expect(await push.send(token, event)).toBe('sent');
    await expect.poll(() => received(token)).toEqual([event]);
    expect(await received(other)).toEqual([]);
  });

  test('shows a repeated event once', async () => {
    const [token, first, second] = [await newDevice(), newEvent(), newEvent()];
    for (const event of [first, first, second]) expect(await push.send(token, event)).toBe('sent');
    await expect.poll(() => received(token)).toEqual([first, second]);
  });

  test('says that a token is gone once the app is uninstalled', async () => {
    const token = await newDevice();
    await uninstall(token);
    expect(await push.send(token, newEvent())).toBe('gone');
  });
}
