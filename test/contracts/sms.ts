import { expect, test } from 'vitest';

import type { Sms } from '@/functions/providers/interfaces';

interface SmsHarness {
  /** A number that has had no texts, and whose texts `received` can read. */
  newPhone(): string;
  received(phone: string): Promise<string[]>;
}

export function smsContract(sms: Sms, { newPhone, received }: SmsHarness) {
  test('delivers a text unchanged, to its number alone', async () => {
    const [phone, other] = [newPhone(), newPhone()];
    await sms.send(phone, '048213 is your code. Don’t share it.');
    await expect.poll(() => received(phone)).toEqual(['048213 is your code. Don’t share it.']);
    expect(await received(other)).toEqual([]);
  });

  test('rejects when the text cannot be sent', async () => {
    await expect(sms.send('not a number', 'Hello')).rejects.toThrow();
  });
}
