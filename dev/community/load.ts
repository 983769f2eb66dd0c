import { env } from '@/dev/guard';
import { localServer } from '@/dev/hub/server';
import { emptyInbox } from '@/dev/sms/routes';
import { sweep } from '@/functions/jobs/runner';

import { fillWaitlist } from './steps/applicants';
import { holdConversations } from './steps/conversations';
import { fillLounge } from './steps/lounge';
import { admitMembers } from './steps/members';
import { tallyPastSeason } from './steps/pastSeason';
import { buyPlans } from './steps/plans';
import { editProfiles } from './steps/profileChanges';
import { enterSponsors } from './steps/sponsors';
import { fileReports } from './steps/reports';
import { sendRequests } from './steps/requests';
import { checkSelfies } from './steps/selfies';
import { appointStaff } from './steps/staff';
import { makeSwipes } from './steps/swipes';
import { vouchForFriends } from './steps/vouches';

/** In order: a step may rely on those before it. */
const STEPS: (() => Promise<void>)[] = [
  // Who is here.
  appointStaff,
  admitMembers,
  fillWaitlist,
  // What they have done.
  tallyPastSeason,
  enterSponsors,
  buyPlans,
  fillLounge,
  checkSelfies,
  vouchForFriends,
  editProfiles,
  makeSwipes,
  holdConversations,
  sendRequests,
  fileReports,
];

async function tellEmulator(method: string, address: string) {
  const response = await fetch(`http://${address}`, { method });
  if (!response.ok) throw new Error(`${method} ${address} answered ${response.status}.`);
}

const switchTriggers = (action: 'enable' | 'disable') =>
  tellEmulator('PUT', `${env('FIREBASE_EMULATOR_HUB')}/functions/${action}BackgroundTriggers`);

function emptyDatabase() {
  const database = `projects/${env('GCLOUD_PROJECT')}/databases/(default)`;
  return tellEmulator(
    'DELETE',
    `${env('FIRESTORE_EMULATOR_HOST')}/emulator/v1/${database}/documents`,
  );
}

/** Loads the community once. The mark is in the database, so it is saved and lost with the data. */
export async function loadCommunity() {
  const markRef = localServer.db.doc('dev/community');
  const mark = await markRef.get();
  if (mark.get('finished')) return;

  console.log('Loading the demo community…');
  // Each job would otherwise start a function process of its own.
  await switchTriggers('disable');
  if (mark.exists) await emptyDatabase();
  await markRef.set({ finished: false });
  for (const step of STEPS) await step();
  await sweep(localServer);
  emptyInbox();
  await markRef.set({ finished: true });
  await switchTriggers('enable');
}
