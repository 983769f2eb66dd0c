import type { Entitlement } from '@/domain/billing/entitlement';
import type { DailyCounter } from '@/domain/member/allowance';
import type { Listing } from '@/domain/member/listing';
import type { User } from '@/domain/member/user';
import type { Profile } from '@/domain/profile/profile';
import { collection } from '../core/firestore';

export const users = collection<User>('users');
export const profiles = collection<Profile>('profiles');
export const entitlements = collection<Entitlement>('entitlements');
export const listings = collection<Listing>('listings');
export const dailyCounters = collection<DailyCounter>('dailyCounters');
