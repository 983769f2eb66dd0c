import { spawnSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { DEV_PROVIDERS } from '@/dev/providers';
import { checkSettings, warningsAbout } from '@/scripts/bundle/checkSettings';
import { bundleFunctions } from '@/scripts/bundle/functions';
import { remove, writeJson } from '@/scripts/lib/files';
import example from '@/settings.example.json';

const folder = mkdtempSync(path.join(tmpdir(), 'akoma-settings-'));
afterAll(() => remove(folder));

const fileWith = (changes) =>
  writeJson(path.join(folder, 'settings.json'), { ...example, ...changes });

test('a build names the providers that are unset, and those from dev/', () => {
  const settings = checkSettings(fileWith({ providers: { sms: './dev/sms', push: 'services' } }));
  expect(warningsAbout(settings)).toEqual([
    'No provider is set for: billing, media. What needs one will refuse.',
    'These providers come from dev/ and work only with the emulators: sms.',
    'No sentryDsn is set, so crashes are not reported.',
  ]);
});

test.each([
  ['an address that is no URL', { apiUrl: 'api' }, /apiUrl/],
  ['a misspelt key', { sentryDSN: 'x' }, /sentryDSN/],
  ['an unknown provider', { providers: { mail: 'services' } }, /mail/],
  ['a provider whose folder is missing', { providers: { sms: 'nowhere' } }, /no such folder/],
  ['a bundle id that is not the app’s', { bundleId: 'com.example.other' }, /app\.json/],
])('a build refuses %s', (_, changes, reason) => {
  expect(() => checkSettings(fileWith(changes))).toThrow(reason);
});

test.each(Object.entries(DEV_PROVIDERS).filter(([name]) => name !== 'overlay'))(
  'a server built with the dev %s provider refuses to start outside the emulator',
  async (name, provider) => {
    await bundleFunctions({ settingsFile: fileWith({ providers: { [name]: provider } }), folder });
    const { status, stderr } = spawnSync(process.execPath, [path.join(folder, 'index.js')], {
      env: { NODE_PATH: path.resolve('node_modules'), METADATA_SERVER_DETECTION: 'none' },
      encoding: 'utf8',
    });
    expect(stderr).toMatch(/^Error: .*emulator/im);
    expect(status).toBe(1);
  },
);
