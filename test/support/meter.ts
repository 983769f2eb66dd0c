import { AsyncLocalStorage } from 'node:async_hooks';
import { v1 } from 'firebase-admin/firestore';

const meters = new AsyncLocalStorage<{ reads: number; writes: number; trips: number }>();

// Counts at the wire, as Firestore bills: each document asked for or found, and one for a query that finds none.
const client = v1.FirestoreClient.prototype;
for (const method of [
  'batchGetDocuments',
  'runQuery',
  'runAggregationQuery',
  'commit',
  'batchWrite',
]) {
  const send = client[method];
  client[method] = function (request, ...rest) {
    const response = send.call(this, request, ...rest);
    const meter = meters.getStore();
    if (!meter) return response;
    meter.writes += request.writes?.length ?? 0;
    meter.reads += request.documents?.length ?? (method.startsWith('run') ? 1 : 0);

    const trip = meter.trips + 1;
    const answered = () => (meter.trips = Math.max(meter.trips, trip));
    if (!response.emit) return response.finally(answered);
    let found = 0;
    const emit = response.emit;
    response.emit = function (event, ...values) {
      if (event === 'data') answered();
      if (event === 'data' && values[0].document && ++found > 1) meter.reads += 1;
      return emit.call(this, event, ...values);
    };
    return response;
  };
}

/**
 * Runs `work`, and tells what it cost in Firestore reads, writes and round trips. Requests that
 * travel side by side make one round trip.
 */
export async function metered<Result>(work: () => Promise<Result>) {
  const meter = { reads: 0, writes: 0, trips: 0 };
  const result = await meters.run(meter, work);
  return { result, ...meter };
}
