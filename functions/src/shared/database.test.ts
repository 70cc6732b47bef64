import { COLLECTION_NAMES } from '@safi/core/records';

import { fieldOverrides } from '~/firestore.indexes.json';
import { FILTER_FIELDS } from './database';

/** The fields that `firestoreRemoteStore` filters or orders by. */
const APP_QUERY_FIELDS = ['country', 'id', 'memberIds', 'syncedAt'];
const APP_COLLECTIONS = [...COLLECTION_NAMES, 'bankPatterns'];

// Firestore refuses a query on an exempt field or on a field below it. The emulator does not.
describe.each(fieldOverrides)('the unindexed field $collectionGroup $fieldPath', ({ collectionGroup, fieldPath }) => {
  test('is in no query of the functions', () => {
    expect(FILTER_FIELDS.filter((field) => `${field}.`.startsWith(`${fieldPath}.`))).toEqual([]);
  });

  test('is in no query of the app', () => {
    expect(APP_COLLECTIONS.includes(collectionGroup) ? APP_QUERY_FIELDS : []).not.toContain(fieldPath);
  });
});
