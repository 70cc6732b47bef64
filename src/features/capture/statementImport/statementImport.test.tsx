import { StackActions } from '@react-navigation/native';
import { buildTestTransaction, buildTestWallet, type TestRecords } from '@safi/core/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { fillField, pressControl, pressText } from '~/test/components/userActions';

// The React Native presets cannot run `import()`, so these tests read every file as UTF-8 CSV.
jest.mock('~/packages/core/src/capture/statementFiles/reading/readStatementFile', () => {
  const { readCsv } = jest.requireActual('~/packages/core/src/capture/statementFiles/reading/readCsv');
  return { readStatementFile: async (bytes: Uint8Array) => [await readCsv(Buffer.from(bytes).toString())] };
});

const STATEMENT = 'Date,Description,Amount\n2027-01-13,BAKERY,-12.50\n2027-01-13,BAKERY,-12.50\n2027-01-15,UBER,-85.00';
const AMBIGUOUS_STATEMENT = 'Date,Description,Amount\n03/04/2026,BAKERY,-12.50';
const SETUP_TIMEOUT = { timeout: 20_000 };

async function openImport(records: TestRecords = {}) {
  const app = await renderApp({
    route: 'Import',
    records: { wallets: [buildTestWallet({ name: 'Current' })], ...records },
  });

  async function openFile(content: string | Uint8Array) {
    app.services.files.queueDocument('statement.csv', content);
    await pressText(app.t('statementImport.chooseFile'));
    await pressText('Current');
  }

  async function sendRows(count: number) {
    await pressText(app.t('statementImport.preview.send', { count }));
    await screen.findByText(app.t('statementImport.preview.sent', { count }));
    await app.openRoute('Import');
  }

  async function listCaptures() {
    return (await app.getServerData()).captures.flatMap(({ records: captures }) => captures);
  }

  return { ...app, openFile, sendRows, listCaptures };
}

test('sends every row to the inbox, equal rows included', async () => {
  const { openFile, sendRows, listCaptures } = await openImport();

  await openFile(STATEMENT);
  await sendRows(3);

  expect((await listCaptures()).map(({ state }) => state)).toEqual(['pending', 'pending', 'pending']);
});

test('finds nothing new in a file that was imported', async () => {
  const { t, openFile, sendRows } = await openImport();
  await openFile(STATEMENT);
  await sendRows(3);

  await openFile(STATEMENT);

  expect(await screen.findByText(t('statementImport.preview.nothingNew'))).toBeTruthy();
});

test('saves a statement whose rows another file has brought', async () => {
  const { t, openFile, sendRows, listCaptures } = await openImport();
  await openFile(STATEMENT);
  await sendRows(3);
  await openFile('Date,Description,Amount\n2027-01-15,UBER,-85.00');

  await pressText(t('statementImport.preview.save'));
  await screen.findByText(t('common.states.saved'));

  expect((await listCaptures()).filter(({ otherImportIds }) => otherImportIds)).toMatchObject([{ rawText: 'UBER' }]);
});

test('counts a recorded payment as already in Safi', async () => {
  const { t, openFile } = await openImport({
    transactions: [buildTestTransaction({ amountMinor: 85_00, merchant: 'Uber' })],
  });

  await openFile(STATEMENT);

  expect(await screen.findByText(t('statementImport.preview.knownRows', { count: 1 }))).toBeTruthy();
});

test('remembers the date order for the next file of the layout', async () => {
  const { t, openFile, sendRows } = await openImport();
  await openFile(AMBIGUOUS_STATEMENT);
  await pressText(t('statementImport.dateOrders.DMY'));
  await sendRows(1);

  await openFile(AMBIGUOUS_STATEMENT.replace('03/04', '05/06'));

  expect(await screen.findAllByText(/5.Jun/)).not.toHaveLength(0);
});

test('imports with the columns that the user assigns', async () => {
  const { t, openFile, sendRows, listCaptures } = await openImport();
  await openFile('Date,Description,Value,Tip\n2027-01-13,BAKERY,-12.50,-2.00');

  await pressText(t('statementImport.mapping.title'));
  await pressText('Tip');
  await pressText(t('statementImport.roles.amount'));
  await pressText(t('common.actions.apply'));
  await sendRows(1);

  expect(await listCaptures()).toMatchObject([{ parsed: { amountMinor: 2_00 } }]);
});

test('swaps money in and out', async () => {
  const { t, openFile, sendRows, listCaptures } = await openImport();
  await openFile(STATEMENT);

  await pressText(t('statementImport.preview.swap'));
  await sendRows(3);

  expect((await listCaptures()).map(({ parsed }) => parsed?.direction)).toEqual(['credit', 'credit', 'credit']);
});

test('undoes a past import', async () => {
  const { t, openFile, sendRows, listCaptures } = await openImport();
  await openFile(STATEMENT);
  await sendRows(3);

  fireEvent.press(screen.getByRole('button', { name: t('statementImport.history.undo') }));
  await pressText(t('statementImport.history.undo'));

  await screen.findByText(t('statementImport.history.undone'));
  expect(await listCaptures()).toEqual([]);
});

test('the back gesture returns from the preview to the choice of wallet', async () => {
  const { t, openFile } = await openImport();
  await openFile(STATEMENT);
  await screen.findByText(t('statementImport.preview.title'));

  act(() => navigationRef.dispatch(StackActions.pop()));
  await flushUpdates();

  expect(screen.getByText(t('statementImport.wallet.title'))).toBeTruthy();
});

test('sending the rows removes the stages of the file from the stack', async () => {
  const { t, openFile } = await openImport();
  await openFile(STATEMENT);

  await pressText(t('statementImport.preview.send', { count: 3 }));
  await screen.findByText(t('statementImport.preview.sent', { count: 3 }));

  expect(navigationRef.getRootState()?.routes.map(({ name }) => name)).toEqual(['Tabs', 'Import', 'ReviewInbox']);
});

test('cancelling a slow read returns to the start', async () => {
  const { t, services } = await openImport();
  jest.spyOn(services.files, 'readBytes').mockReturnValue(new Promise(() => {}));
  services.files.queueDocument('statement.csv', STATEMENT);
  await pressText(t('statementImport.chooseFile'));

  await pressText(t('common.actions.cancel'));

  expect(screen.getByText(t('statementImport.start.title'))).toBeTruthy();
});

test('refuses a file over the size limit without reading it', async () => {
  const { services, openFile } = await openImport();
  const readBytes = jest.spyOn(services.files, 'readBytes');

  await openFile(new Uint8Array(21 * 1024 * 1024));

  expect(await screen.findByText('This file is over 20 MB')).toBeTruthy();
  expect(readBytes).not.toHaveBeenCalled();
});

test('opens a file that another app shares', async () => {
  const { services } = await renderApp();
  services.incomingShares.shareItems([{ kind: 'file', file: services.files.addFile('shared.csv', STATEMENT) }]);

  act(() => services.appLifecycle.setState('background'));
  act(() => services.appLifecycle.setState('active'));

  expect(await screen.findByText('shared.csv')).toBeTruthy();
});

describe('a statement of several months', () => {
  const rows = ['2026-09', '2026-10', '2026-11', '2026-12'].flatMap((month) => [
    `${month}-20,OAK LETTINGS,-5000.00`,
    `${month}-25,ACME SALARY,21000.00`,
  ]);
  const statement = ['Date,Description,Amount', ...rows].join('\n');

  async function openSummary() {
    const app = await openImport();
    await app.openFile(statement);
    await pressText('Continue');
    await screen.findByText('Here’s your money', {}, SETUP_TIMEOUT);
    return app;
  }

  async function confirmSummary() {
    await pressControl('Looks right');
    await screen.findByText(/You’re all set/, {}, SETUP_TIMEOUT);
  }

  test('leads to the set-up summary, with its salary', async () => {
    await openSummary();

    expect(screen.getByText('Salary · 21,000')).toBeOnTheScreen();
  });

  test('stores no row before "Looks right"', async () => {
    const { listCaptures } = await openSummary();

    expect(await listCaptures()).toEqual([]);
  });

  test('posts every row on "Looks right"', async () => {
    const { listCaptures } = await openSummary();

    await confirmSummary();

    expect((await listCaptures()).map(({ state }) => state)).toEqual(Array(8).fill('posted'));
  });

  test('stores no row of an account that is left out', async () => {
    const { t, listCaptures } = await openSummary();
    await pressText('Current');
    await pressControl(t('moneySetup.leaveOut'));

    await confirmSummary();

    expect(await listCaptures()).toEqual([]);
  });

  test('can go to Review without the summary', async () => {
    const { openFile, sendRows, listCaptures } = await openImport();
    await openFile(statement);

    await sendRows(8);

    expect(await listCaptures()).toHaveLength(8);
  });
});

test('leads a new user from a statement through the summary to Capture Setup', async () => {
  const { t, services, getServerData } = await renderApp({ account: 'new' });
  await fillField('Your name', 'Mona');
  await pressControl('Continue');
  services.files.queueDocument('statement.csv', STATEMENT);

  await pressControl('Use a bank statement');
  await pressText(t('statementImport.chooseFile'));
  await pressText(t('statementImport.wallet.add'));
  await fillField(t('wallets.form.name'), 'Current');
  await pressControl(t('common.actions.save'));
  await pressText('Current');
  await pressText('Continue');
  await screen.findByText('Here’s your money', {}, SETUP_TIMEOUT);
  await pressControl('Looks right');
  await screen.findByText(t('captureSetup.title'), {}, SETUP_TIMEOUT);

  expect((await getServerData()).transactions[0]?.records).toHaveLength(3);
});
