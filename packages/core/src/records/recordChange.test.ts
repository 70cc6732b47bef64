import { applyChange, GENERATED_UPDATED_AT, isNewerRecord } from './recordChange';

const author = { userId: 'user1', deviceId: 'phoneA', now: 5000 };
const change = { collection: 'activeDays', record: { id: '2027-01-15' } } as const;
const existingRecord = { id: '2027-01-15', createdBy: 'user2', updatedAt: 9000, deviceId: 'phoneB', deleted: false };

test('updatedAt advances when the clock is behind the stored record', () => {
  expect(applyChange(change, existingRecord, author)?.record.updatedAt).toBe(9001);
});

test('an edit keeps createdBy', () => {
  expect(applyChange(change, existingRecord, author)?.record.createdBy).toBe('user2');
});

test('a generated record has the minimum updatedAt', () => {
  expect(applyChange({ ...change, isGenerated: true }, undefined, author)?.record.updatedAt).toBe(GENERATED_UPDATED_AT);
});

test('a generated change does not restore a deleted record', () => {
  expect(applyChange({ ...change, isGenerated: true }, { ...existingRecord, deleted: true }, author)).toBeUndefined();
});

test('an invalid record is refused', () => {
  expect(() => applyChange({ ...change, record: { id: '' } }, undefined, author)).toThrow('invalid_format');
});

test('deviceId breaks a tie in updatedAt', () => {
  expect(isNewerRecord(existingRecord, { ...existingRecord, deviceId: 'phoneA' })).toBe(true);
});
