import { decodeJwt } from 'jose';
import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '@/domain/time';
import { sweep } from '@/functions/jobs/runner';
import { peopleOn, randomPhone } from '../support/people';
import { createTestServer, dumpDatabase } from '../support/server';

const server = createTestServer();
const call = peopleOn(server).callAs(null);

async function sendCode(phone) {
  await call('signIn.sendCode', { phone });
  return server.texts.at(-1).text.match(/\d{6}/)[0];
}
const verify = async (phone, code) =>
  decodeJwt((await call('signIn.verifyCode', { phone, code })).token).uid;
const wrong = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

test('every spelling of a number is one account, which starts as a free draft', async () => {
  const id = await verify('404.555.0123', await sendCode('(404) 555-0123'));
  const code = await sendCode('+1 404 555 0123');
  expect(await verify('4045550123', ` ${code.slice(0, 3)}-${code.slice(3)} `)).toBe(id);
  expect((await server.db.doc(`users/${id}`).get()).data()).toMatchObject({
    authUid: id,
    phone: '+14045550123',
    status: 'draft',
    tier: 'free',
    role: null,
  });
});

test('neither the code nor its number is stored', async () => {
  const phone = randomPhone();
  const code = await sendCode(phone);
  const stored = JSON.stringify(await dumpDatabase(server));
  expect(stored).not.toContain(phone.slice(2));
  expect(stored).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test('a code works once, and for ten minutes', async () => {
  const phone = randomPhone();
  const used = await sendCode(phone);
  await verify(phone, used);
  await expect(verify(phone, used)).rejects.toMatchObject({ code: 'codeExpired' });

  const late = await sendCode(phone);
  server.clock.now += 10 * MINUTE;
  await expect(verify(phone, late)).rejects.toMatchObject({ code: 'codeExpired' });
});

test('five wrong tries end a code, and a resend does not reset the count for an hour', async () => {
  const phone = randomPhone();
  let code = await sendCode(phone);
  for (const count of [4, 3, 2, 1]) {
    await expect(verify(phone, wrong(code))).rejects.toMatchObject({
      code: 'codeWrong',
      details: { count },
    });
  }
  server.clock.now += MINUTE;
  code = await sendCode(phone);
  await expect(verify(phone, wrong(code))).rejects.toThrow(
    'That’s 5 wrong codes. Try again in 60 min.',
  );
  await expect(verify(phone, code)).rejects.toMatchObject({ code: 'tooManyTries' });
  server.clock.now += HOUR - 1;
  await expect(sendCode(phone)).rejects.toMatchObject({ code: 'tooManyTries' });
  server.clock.now += 1;
  expect(await verify(phone, await sendCode(phone))).toHaveLength(36);
});

test('sends to one number are spaced and limited', async () => {
  const phone = randomPhone();
  await sendCode(phone);
  await expect(sendCode(phone)).rejects.toMatchObject({
    code: 'resendTooSoon',
    details: { seconds: 30 },
  });
  for (let sent = 1; sent < 5; sent++) {
    server.clock.now += MINUTE;
    await sendCode(phone);
  }
  server.clock.now += MINUTE;
  await expect(sendCode(phone)).rejects.toMatchObject({ code: 'tooManyCodes' });
});

test('the sweep clears expired attempts', async () => {
  await sendCode(randomPhone());
  server.clock.now += HOUR;
  await sweep(server);
  expect((await server.db.collection('signInAttempts').get()).size).toBe(0);
});

test('the daily budget stops all sends', async () => {
  const spent = createTestServer();
  await spent.db.doc('smsBudgets/2027-03-03').set({ sent: 9999 });
  const send = () => peopleOn(spent).callAs(null)('signIn.sendCode', { phone: randomPhone() });
  await send();
  await expect(send()).rejects.toMatchObject({ code: 'signInPaused' });
  expect(spent.texts).toHaveLength(1);
});

test('with no provider set, sign-in refuses', async () => {
  const bare = peopleOn(createTestServer({ sms: undefined })).callAs(null);
  await expect(bare('signIn.sendCode', { phone: randomPhone() })).rejects.toMatchObject({
    code: 'notConfigured',
  });
  await expect(bare('signIn.appleNonce', {})).rejects.toMatchObject({ code: 'notConfigured' });
});
