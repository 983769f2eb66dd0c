import { v1 } from 'firebase-admin/firestore';
import { afterAll, expect } from 'vitest';
import { describeMissing, missingIndex } from './indexes';

// The emulator answers any query, so every server test's queries are checked on their way out.
const missing = new Set<string>();

const client = v1.FirestoreClient.prototype;
for (const method of ['runQuery', 'runAggregationQuery']) {
  const send = client[method];
  client[method] = function (request, ...rest) {
    const { structuredQuery, aggregations = [] } = request.structuredAggregationQuery ?? request;
    const summed = aggregations.flatMap(({ sum, avg }) => (sum ?? avg)?.field.fieldPath ?? []);
    const index = missingIndex(structuredQuery, { summed });
    if (index) missing.add(describeMissing(index));
    return send.call(this, request, ...rest);
  };
  afterAll(() => void (client[method] = send));
}

afterAll(() => expect([...missing]).toEqual([]));
