import { buildTestTransaction, TEST_LEDGER_ID, TEST_USER_ID } from '@safi/core/testing';
import { planDeleteTransactions } from '@safi/core/transactions';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components';
import { RecordStoreProvider } from '@/storage';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderComponent } from '~/test/components/renderComponent';
import { buildSharedLedger, openTestStore } from '~/test/sync/testPhone';
import { useUndoableCommit } from './useUndoableCommit';

function AddButton() {
  const commitWithUndo = useUndoableCommit();
  const addTransaction = () =>
    commitWithUndo(
      () => [{ collection: 'transactions', record: buildTestTransaction({ id: 'lunch' }) }],
      'Added',
      (data) => planDeleteTransactions(data, ['lunch']),
    );
  return <Button label="Add" onPress={addTransaction} />;
}

test('Undo applies to the ledger of the commit after a switch to another', async () => {
  const sharedLedger = buildSharedLedger(['owner', TEST_USER_ID]);
  const { store } = await openTestStore([sharedLedger]);
  await renderComponent(
    <RecordStoreProvider store={store}>
      <AddButton />
    </RecordStoreProvider>,
  );
  fireEvent.press(screen.getByText('Add'));
  await flushUpdates();
  await act(() => store.setActiveLedger(sharedLedger.record.id));

  fireEvent.press(screen.getByText('Undo'));
  await flushUpdates();

  expect(store.getLedgerData(TEST_LEDGER_ID)?.transactions).toMatchObject([
    { records: [], deletedRecords: [{ id: 'lunch' }] },
  ]);
});
