import moment from 'moment-timezone';
import { adultBirthdateSchema } from '@/domain/profile/schema';
import { requireValid, type Caller } from '../core/operation';
import type { Server } from '../core/server';

/** Refuses a birthdate that is not an adult's on the caller's own date. */
export function requireAdult(server: Server, { user }: Caller, birthdate: string): void {
  const today = moment.tz(server.now(), user.timeZone).format('YYYY-MM-DD');
  requireValid(adultBirthdateSchema(today), birthdate);
}
