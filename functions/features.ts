import type * as z from 'zod';
import { accountOver } from './account';
import { ads } from './ads';
import { application } from './application';
import { billing } from './billing';
import { chat } from './chat';
import { discover } from './discover';
import { hiding } from './hiding';
import { incognito } from './incognito';
import { intentions } from './intentions';
import { likes } from './likes';
import { lounge } from './lounge';
import { media } from './media';
import { members } from './members';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { pause } from './pause';
import { places } from './places';
import { profile } from './profile';
import { reports } from './reports';
import { requests } from './requests';
import { review } from './review';
import { safety } from './safety';
import { selfie } from './selfie';
import { signIn } from './signIn';
import { staff } from './staff';
import { vouching } from './vouching';

const others = [
  ads,
  application,
  billing,
  chat,
  discover,
  hiding,
  incognito,
  intentions,
  likes,
  lounge,
  media,
  members,
  moderation,
  notifications,
  pause,
  places,
  profile,
  reports,
  requests,
  review,
  safety,
  selfie,
  signIn,
  staff,
  vouching,
];
const account = accountOver(others);

export const features = [account, ...others];

export const operations = {
  ...account.operations,
  ...ads.operations,
  ...application.operations,
  ...billing.operations,
  ...chat.operations,
  ...discover.operations,
  ...hiding.operations,
  ...incognito.operations,
  ...intentions.operations,
  ...likes.operations,
  ...lounge.operations,
  ...media.operations,
  ...members.operations,
  ...moderation.operations,
  ...notifications.operations,
  ...pause.operations,
  ...places.operations,
  ...profile.operations,
  ...reports.operations,
  ...requests.operations,
  ...review.operations,
  ...safety.operations,
  ...selfie.operations,
  ...signIn.operations,
  ...staff.operations,
  ...vouching.operations,
};

type Operations = typeof operations;
export type OperationName = keyof Operations;
export type InputOf<Name extends OperationName> = z.input<Operations[Name]['input']>;
export type ReplyOf<Name extends OperationName> = Awaited<ReturnType<Operations[Name]['run']>>;
