import moment from 'moment';

import { codeSentTo } from '@/dev/sms/inbox';
import { profileFormSchema, type ProfileForm } from '@/domain/profile/schema';
import { dispatch } from '@/functions/router';

import { act, serverAt } from './acting';
import { PEOPLE, phoneOf, type Name } from './cast';
import { INTENTIONS } from './people/intentions';
import { HOMES, type DemoPerson } from './people/person';
import { picturesOf, uploadPortrait } from './portraits';

const WESTERN_EDGE_OF_EASTERN_TIME = -86;

async function signUp(name: Name, ago: number) {
  const phone = phoneOf(name);
  await dispatch(serverAt(ago), null, 'signIn.sendCode', { phone });
  await dispatch(serverAt(ago), null, 'signIn.verifyCode', {
    phone,
    code: await codeSentTo(phone),
  });
}

// Not back-dated: an address that was signed in the past has expired.
async function uploadPhotos(name: Name, { face, blurred }: DemoPerson) {
  const keys: string[] = [];
  for (const picture of picturesOf(face)) {
    const { key, target } = await act(name, 'media.startUpload', { purpose: 'profile' });
    await uploadPortrait(target, picture, blurred);
    keys.push(key);
  }
  return keys;
}

/** Does all that a person does before Submit, and resolves to their form. */
export async function fillInApplication(name: keyof typeof PEOPLE, ago: number) {
  const person: DemoPerson = PEOPLE[name];
  const point = HOMES[person.home];
  const timeZone =
    point.lng > WESTERN_EDGE_OF_EASTERN_TIME ? 'America/New_York' : 'America/Chicago';
  await signUp(name, ago);
  await act(name, 'members.setTimeZone', { timeZone }, ago);
  return profileFormSchema.parse({
    ...person,
    firstName: name,
    birthdate: moment()
      .subtract({ years: person.age, days: 5 * person.line })
      .format('YYYY-MM-DD'),
    gender: person.face.split('-')[0],
    home: await act(name, 'places.locate', point),
    prompts: Object.entries(person.answers).map(([q, a]) => ({ q, a })),
    photoKeys: await uploadPhotos(name, person),
  });
}

export async function submit(name: Name, profile: ProfileForm, ago: number) {
  await act(name, 'application.submit', { profile, acceptsTerms: true }, ago);
  await act(name, 'intentions.save', INTENTIONS[name] ?? {}, ago);
}
