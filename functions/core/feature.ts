import type { JobKind } from '../jobs/queue';
import type { Operation } from './operation';
import type { PersonalData } from './personalData';
import type { Server } from './server';

export interface Feature<Operations> {
  operations: Operations;
  jobs?: JobKind[];
  /** Run by every sweep, to clear or settle what has expired. */
  tidy?: ((server: Server) => Promise<void>)[];
  personalData?: PersonalData;
}

export function feature<Operations extends Record<string, Operation>>(
  definition: Feature<Operations>,
) {
  return definition;
}
