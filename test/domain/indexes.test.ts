import { describe, expect, test } from 'vitest';
import { missingIndex } from '../support/indexes';

const declared = {
  indexes: [
    {
      collectionGroup: 'posts',
      queryScope: 'COLLECTION',
      fields: [
        { fieldPath: 'topic', order: 'ASCENDING' },
        { fieldPath: 'at', order: 'DESCENDING' },
      ],
    },
  ],
  fieldOverrides: [{ collectionGroup: 'posts', fieldPath: 'marks', indexes: [] }],
};

function lacks(filters, order = {}, allDescendants = false) {
  const query = {
    from: [{ collectionId: 'posts', allDescendants }],
    where: {
      compositeFilter: {
        op: 'AND',
        filters: Object.entries(filters).map(([fieldPath, op]) => ({
          fieldFilter: { field: { fieldPath }, op },
        })),
      },
    },
    orderBy: Object.entries(order).map(([fieldPath, direction]) => ({
      field: { fieldPath },
      direction,
    })),
  };
  return missingIndex(query, { declared })?.fields.map(({ fieldPath }) => fieldPath) ?? null;
}

describe('the check of every query against firestore.indexes.json', () => {
  test('passes what single fields, a merge or a declared index serve', () => {
    expect(lacks({ at: 'LESS_THAN' }, { at: 'DESCENDING' })).toBeNull();
    expect(lacks({ topic: 'EQUAL', tags: 'ARRAY_CONTAINS' })).toBeNull();
    expect(lacks({ topic: 'IN' }, { at: 'DESCENDING', __name__: 'DESCENDING' })).toBeNull();
  });

  test('names the index that production would ask for', () => {
    expect(lacks({ topic: 'EQUAL' }, { at: 'ASCENDING' })).toEqual(['topic', 'at']);
    expect(lacks({ topic: 'EQUAL', at: 'GREATER_THAN' })).toEqual(['topic', 'at']);
    expect(lacks({ topic: 'EQUAL', by: 'EQUAL' }, { at: 'DESCENDING' })).toEqual([
      'topic',
      'by',
      'at',
    ]);
    expect(lacks({}, { at: 'ASCENDING', __name__: 'DESCENDING' })).toEqual(['at', '__name__']);
  });

  test('knows that exempt fields and collection groups have no index of their own', () => {
    expect(lacks({ 'marks.a': 'EQUAL' })).toEqual(['marks.a']);
    expect(lacks({ topic: 'EQUAL' }, {}, true)).toEqual(['topic']);
  });
});
