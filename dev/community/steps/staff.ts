import { DAY } from '@/domain/time';
import { setRole } from '@/functions/staff/roles';

import { serverAt } from '../acting';
import { namesOf, phoneOf, STAFF } from '../cast';

export async function appointStaff() {
  for (const name of namesOf(STAFF)) {
    await setRole(serverAt(60 * DAY), { phone: phoneOf(name), role: STAFF[name].role, name });
  }
}
