import { readFileSync } from 'node:fs';

const DECLARED = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

const EQUALITIES = ['EQUAL', 'IN', 'IS_NULL', 'IS_NAN'];
const NAME = '__name__';

function filtersOf(where) {
  if (!where) return [];
  if (where.compositeFilter?.op === 'OR') throw new Error('This check knows no OR filter.');
  if (where.compositeFilter) return where.compositeFilter.filters.flatMap(filtersOf);
  const { field, op } = where.fieldFilter ?? where.unaryFilter;
  return [{ fieldPath: field.fieldPath, op }];
}

/** The fields that a query fixes, and those that it then sorts by, as an index lists them. */
function planOf({ where, orderBy = [] }, summed: string[]) {
  const filters = filtersOf(where);
  const isFixing = ({ op }) => EQUALITIES.includes(op) || op.startsWith('ARRAY_CONTAINS');
  const fixed = filters
    .filter(isFixing)
    .map(({ fieldPath, op }) =>
      op.startsWith('ARRAY')
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: 'ASCENDING' },
    );
  const sorted = orderBy.map(({ field, direction = 'ASCENDING' }) => ({
    fieldPath: field.fieldPath,
    order: direction,
  }));
  const ranged = filters.filter((filter) => !isFixing(filter)).map(({ fieldPath }) => fieldPath);
  for (const fieldPath of [...ranged.sort(), ...summed]) {
    if (sorted.some((field) => field.fieldPath === fieldPath)) continue;
    sorted.push({ fieldPath, order: sorted.at(-1)?.order ?? 'ASCENDING' });
  }
  // Every index ends with the document's name, in the direction of its last field.
  const [last, beforeLast] = sorted.toReversed();
  if (last?.fieldPath === NAME && last.order === (beforeLast?.order ?? 'ASCENDING')) sorted.pop();
  return { fixed, sorted };
}

function singleFieldIndexes(declared, collectionGroup: string, fieldPath: string) {
  const overrides = declared.fieldOverrides.filter(
    (entry) => entry.collectionGroup === collectionGroup,
  );
  const override =
    overrides.find((entry) => `${fieldPath}.`.startsWith(`${entry.fieldPath}.`)) ??
    overrides.find((entry) => entry.fieldPath === '*');
  const modes = override?.indexes ?? [
    { order: 'ASCENDING' },
    { order: 'DESCENDING' },
    { arrayConfig: 'CONTAINS' },
  ];
  return modes.map(({ queryScope = 'COLLECTION', ...mode }) => ({
    collectionGroup,
    queryScope,
    fields: [{ fieldPath, ...mode }],
  }));
}

/**
 * The index that a query, in Firestore's wire format, needs and `declared` lacks. Firestore can
 * merge indexes that end in the same sort, so each fixed field needs only some such index.
 */
export function missingIndex(query, { summed = [], declared = DECLARED } = {}) {
  const [{ collectionId: collectionGroup, allDescendants }] = query.from;
  const queryScope = allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION';
  const { fixed, sorted } = planOf(query, summed);
  const fields = [...fixed, ...sorted];
  if (fields.length === 0) return null;

  const fixes = (a, b) => a.fieldPath === b.fieldPath && a.arrayConfig === b.arrayConfig;
  const spelled = (some) => some.map(({ fieldPath, order }) => `${fieldPath} ${order}`).join();
  const usable = fields
    .filter(({ fieldPath }) => fieldPath !== NAME)
    .flatMap(({ fieldPath }) => singleFieldIndexes(declared, collectionGroup, fieldPath))
    .concat(declared.indexes)
    .filter((index) => index.collectionGroup === collectionGroup && index.queryScope === queryScope)
    .flatMap((index) => {
      const prefix = index.fields.slice(0, Math.max(0, index.fields.length - sorted.length));
      const endsRight = spelled(index.fields.slice(prefix.length)) === spelled(sorted);
      return endsRight && prefix.every((a) => fixed.some((b) => fixes(a, b))) ? [prefix] : [];
    });
  const isServed = usable.length > 0 && fixed.every((a) => usable.flat().some((b) => fixes(a, b)));
  return isServed ? null : { collectionGroup, queryScope, fields };
}

export const describeMissing = (index) => `firestore.indexes.json lacks ${JSON.stringify(index)}`;
