import { existsSync } from 'node:fs';
import { z } from 'zod';
import appConfig from '@/app.json';
import { PROVIDER_NAMES, type Settings } from '@/domain/settings';
import { Problem } from '../lib/lifecycle';
import { fromRoot } from '../lib/paths';
import { readSettings } from '../lib/settings';

const { ios, android } = appConfig.expo;
const text = z.string().min(1);

const schema: z.ZodType<Settings> = z.strictObject({
  firebase: z.object({ apiKey: text, projectId: text, appId: text.optional() }),
  apiUrl: z.url(),
  emulators: z.strictObject({ auth: text, firestore: text }).optional(),
  bundleId: text.refine(
    (id) => id === ios.bundleIdentifier && id === android.package,
    'It must be the iOS bundle id and Android package of app.json',
  ),
  appleWeb: z.strictObject({ servicesId: text, returnUrl: z.url() }).optional(),
  operator: z.strictObject({ name: text, email: z.email() }),
  sentryDsn: z.url().optional(),
  providers: z.partialRecord(
    z.enum(PROVIDER_NAMES),
    text.refine((folder) => existsSync(fromRoot(folder)), 'There is no such folder'),
  ),
  providerOptions: z.record(text, z.string()).optional(),
});

export function checkSettings(file: string) {
  try {
    return schema.parse(readSettings(file));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Problem(`The settings in ${file} cannot be used.\n${reason}`);
  }
}

// A release lacks the other two: the overlay is for developers, and Apple's own service is built in.
const NEEDED = PROVIDER_NAMES.filter((name) => name !== 'overlay' && name !== 'apple');

/** What someone should know before shipping a build made from these settings. */
export function warningsAbout({ providers, emulators, sentryDsn, appleWeb }: Settings) {
  const unset = NEEDED.filter((name) => !providers[name]);
  const local = PROVIDER_NAMES.filter((name) =>
    fromRoot(providers[name] ?? '').startsWith(`${fromRoot('dev')}/`),
  );
  return [
    unset.length > 0 && `No provider is set for: ${unset.join(', ')}. What needs one will refuse.`,
    local.length > 0 &&
      `These providers come from dev/ and work only with the emulators: ${local.join(', ')}.`,
    emulators !== undefined && 'This build talks to the emulators, not to a Firebase project.',
    !appleWeb &&
      'No appleWeb is set, so an Apple account cannot sign in, or be deleted, on the web.',
    !sentryDsn && 'No sentryDsn is set, so crashes are not reported.',
  ].filter((warning) => warning !== false);
}
