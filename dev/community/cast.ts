import type { Role } from '@/domain/member/user';

import { ATLANTA_MEN } from './people/atlantaMen';
import { ATLANTA_NONBINARY } from './people/atlantaNonbinary';
import { ATLANTA_WOMEN } from './people/atlantaWomen';
import { HOUSTON } from './people/houston';
import { TURNED_BACK } from './people/turnedBack';
import { WAITLIST } from './people/waitlist';

export const MEMBERS = { ...ATLANTA_WOMEN, ...ATLANTA_MEN, ...ATLANTA_NONBINARY, ...HOUSTON };

/** Everyone who has applied, whatever came of it. */
export const PEOPLE = { ...MEMBERS, ...WAITLIST, ...TURNED_BACK };

export const STAFF = {
  Ruth: { line: 70, role: 'reviewer' },
  Walter: { line: 71, role: 'reviewer' },
  Odessa: { line: 72, role: 'moderator' },
} satisfies Record<string, { line: number; role: Role }>;

const CAST = { ...PEOPLE, ...STAFF };

export type Name = keyof typeof CAST;
export type MemberName = keyof typeof MEMBERS;

export const namesOf = <Group extends object>(group: Group) =>
  Object.keys(group) as (keyof Group)[];

export const phoneOf = (name: Name) => `+1404555${String(100 + CAST[name].line).padStart(4, '0')}`;

/** The people whom the drawer signs in as. */
export const LOGINS = {
  Zora: 'Free member, a woman',
  Caleb: 'Free member, a man',
  Sage: 'Free member, nonbinary',
  Julian: 'Deluxe member',
  Imani: 'VIP member',
  Simone: 'On the waitlist',
  Noelle: 'Asked for changes',
  Vince: 'Rejected',
  Ruth: 'Reviewer',
  Walter: 'Second reviewer',
  Odessa: 'Moderator',
} satisfies Partial<Record<Name, string>>;
