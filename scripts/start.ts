import { parseArgs } from 'node:util';
import { remove } from './lib/files';
import { defer, isStopping, Problem, report } from './lib/lifecycle';
import { wholeNumber } from './lib/options';
import { compilePage, startMetro } from './stack/app';
import { startBackend } from './stack/backend';
import { requireJava, saveEmulatorData } from './stack/emulators';
import { firstTaken, portsFrom } from './stack/ports';
import { createProfile, listeningHost, type Profile } from './stack/profile';
import { DEV_FOLDER, findRunning, noteRunning } from './stack/running';

const SAVE_EVERY_MS = 60_000;

async function claimPorts(typed: string, phone: boolean) {
  const port = wholeNumber('port', typed, 1024, 65526);
  const running = await findRunning();
  if (running) throw new Problem(`Akoma is already running at ${running.env.AKOMA_APP_URL}.`);

  const ports = portsFrom(port);
  const taken = await firstTaken(ports, listeningHost(phone));
  if (taken) {
    throw new Problem(
      `Port ${taken} is taken, and Akoma needs ${port} to ${ports.tasks}: free it, or choose another range with “npm start -- --port N”.`,
    );
  }
  return ports;
}

/** Saves as it goes too, so that a crash loses a minute at most. */
function keepData(profile: Profile) {
  let latest = Promise.resolve();
  const save = () => (latest = latest.then(() => saveEmulatorData(profile)).catch(report));
  const timer = setInterval(save, SAVE_EVERY_MS);
  defer(() => {
    clearInterval(timer);
    return save();
  });
}

export async function main(args: string[]) {
  const { values } = parseArgs({
    args,
    options: {
      port: { type: 'string', default: '8081' },
      reset: { type: 'boolean', default: false },
      phone: { type: 'boolean', default: false },
    },
  });
  requireJava();
  const ports = await claimPorts(values.port, values.phone);
  if (values.reset) remove(DEV_FOLDER);
  const profile = createProfile(DEV_FOLDER, ports, values.phone);
  noteRunning(profile);

  console.log('Starting the emulators and building the app. The first time takes a minute or two…');
  const [compiled] = await Promise.all([
    startMetro(profile).then(() => compilePage(profile)),
    // Nothing is saved before the hub is ready, so half a community is never kept.
    startBackend(profile, { functions: 'watched', community: true }).then(() => keepData(profile)),
  ]);
  if (isStopping()) return;

  const url = `http://localhost:${ports.app}`;
  console.log(
    compiled
      ? `\nAkoma is ready: ${url}`
      : `\nThe app does not compile: mend the error above, then open ${url}.`,
  );
  if (values.phone) {
    const place = `${profile.address}:${ports.app}`;
    console.log(`On a phone, open http://${place} in a browser, or exp://${place} in Expo Go.`);
    console.log('Anyone on this network can now read and change the local data.');
  }
  await new Promise(() => {});
}
