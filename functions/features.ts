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
export const features = [accountOver(others), ...others];

/** Turns a union into an intersection. */
type AllOf<Each> = (Each extends unknown ? (each: Each) => void : never) extends (
  all: infer All,
) => void
  ? All
  : never;
type Merged = AllOf<(typeof features)[number]['operations']>;
type Operations = { [Name in keyof Merged]: Merged[Name] };

export const operations: Operations = Object.assign({}, ...features.map((each) => each.operations));

export type OperationName = keyof Operations;
export type InputOf<Name extends OperationName> = z.input<Operations[Name]['input']>;
export type ReplyOf<Name extends OperationName> = Awaited<ReturnType<Operations[Name]['run']>>;
