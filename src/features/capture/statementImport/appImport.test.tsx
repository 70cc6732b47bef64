import { buildTestWallet } from '@safi/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '~/test/components/renderApp';
import { pressText } from '~/test/components/userActions';

// The React Native presets cannot run `import()`, so these tests read every file as UTF-8 CSV.
jest.mock('~/packages/core/src/capture/statementFiles/reading/readStatementFile', () => {
  const { detectTextFormat } = jest.requireActual('~/packages/core/src/capture/statementFiles/reading/detectFormat');
  const { readCsv } = jest.requireActual('~/packages/core/src/capture/statementFiles/reading/readCsv');
  return {
    readStatementFile: async (bytes: Uint8Array) => {
      const text = Buffer.from(bytes).toString();
      detectTextFormat(text);
      return [await readCsv(text)];
    },
  };
});

const EXPORT = `date,account,category,amount,currency,converted amount,currency,description
13/01/2027,Everyday,Pets,-45,EGP,-45,EGP,Cat litter
14/01/2027,Abroad,Salary,100,USD,5000,EGP,`;

const MISMATCHED_HISTORY = `Date,Account,Payee,Amount,Balance
2026-06-12,Household,Opening balance,,5000.00
2026-06-13,Household,Seoudi,-820.50,4179.50
2026-06-14,Household,Nursery,-300.00,1179.50
2026-06-15,Household,Bakery,-12.50,1167.00`;

async function openFile(content: string) {
  const app = await renderApp({ route: 'Import', records: { wallets: [buildTestWallet({ name: 'Current' })] } });
  app.services.files.queueDocument('export.csv', content);
  await pressText(app.t('appImport.title'));

  async function addTransactions(count: number) {
    await pressText(app.t('appImport.add', { count }));
    await screen.findByText(app.t('appImport.added', { count }));
    return app.getServerData();
  }

  return { ...app, addTransactions };
}

test('adds each account of an export as a wallet in its currency', async () => {
  const { addTransactions } = await openFile(EXPORT);

  const { wallets } = await addTransactions(2);

  expect(wallets.map(({ name, currency }) => `${name} ${currency}`).sort()).toEqual([
    'Abroad USD',
    'Current EGP',
    'Everyday EGP',
  ]);
});

test('puts an account into the wallet that the user chose', async () => {
  const { addTransactions } = await openFile(EXPORT);
  await pressText('Everyday');
  await pressText('Current');

  const { transactions } = await addTransactions(2);

  expect(transactions[0]?.records[1]).toMatchObject({ merchant: 'Cat litter', walletId: 'bank' });
});

test('gives a category the one that the user chose', async () => {
  const { addTransactions } = await openFile(EXPORT);
  await pressText('Pets');
  await pressText('Groceries');

  const { transactions } = await addTransactions(2);

  expect(transactions[0]?.records[1]).toMatchObject({ merchant: 'Cat litter', categoryId: 'groceries' });
});

test('removes the new wallets and categories with one Undo', async () => {
  const { t, addTransactions, getServerData } = await openFile(EXPORT);
  await addTransactions(2);

  fireEvent.press(await screen.findByLabelText(t('statementImport.history.undo')));
  await pressText(t('statementImport.history.undo'));
  await screen.findByText(t('statementImport.history.undone'));

  expect(await getServerData()).toMatchObject({ wallets: [{ name: 'Current' }], categories: [] });
});

test('imports any other file as a whole history', async () => {
  const { t, addTransactions } = await openFile('Date,Account,Category,Amount\n2027-01-13,Jar,Pets,-45');
  await pressText(t('appImport.wholeHistory.title'));

  expect((await addTransactions(1)).categories).toMatchObject([{ name: 'Pets' }]);
});

describe('a whole history with a row that contradicts its balances', () => {
  async function openHistory() {
    const app = await openFile(MISMATCHED_HISTORY);
    await pressText(app.t('appImport.wholeHistory.title'));
    return app;
  }

  test('marks that row', async () => {
    const { t } = await openHistory();

    await pressText(t('statementImport.preview.doubtfulRows', { count: 1 }));

    expect(await screen.findByText(/14.Jun.*Check this row/)).toBeTruthy();
  });

  test('is added after a confirmation', async () => {
    const { t } = await openHistory();
    await pressText(t('appImport.add', { count: 3 }));

    await pressText(t('appImport.doubtful.confirm'));

    expect(await screen.findByText(t('appImport.added', { count: 3 }))).toBeTruthy();
  });
});

test('names an unsupported format', async () => {
  const { t } = await openFile('{"transactions":[]}');
  await pressText('Current');

  expect(await screen.findByText(t('statementImport.refusals.unsupported.title', { formatName: 'JSON' }))).toBeTruthy();
});
