import { screen } from '@testing-library/react-native';

import type { AppRoute } from '~/dev/preview/appRoute';
import { renderTransactions } from '~/test/components/renderTransactions';
import { pressControl } from '~/test/components/userActions';

const SHOP = { id: 'shop', merchant: 'Awlad Abdo', categoryId: 'other', amountMinor: 30_000 };
const TRANSFER = { id: 'transfer', type: 'transfer', categoryId: 'other' } as const;

test.each<[string, AppRoute]>([
  ['Home', ['Tabs', { screen: 'Home' }]],
  ['Insights', 'Insights'],
])('opens from %s', async (_name, route) => {
  await renderTransactions(route, [SHOP]);

  await pressControl(/Sort your spending/);

  expect(screen.getByText('1 to go')).toBeOnTheScreen();
});

test('saves a suggested category with one tap', async () => {
  const { findSaved } = await renderTransactions('Sort', [SHOP]);

  await pressControl('Groceries');

  expect((await findSaved('shop'))?.categoryId).toBe('groceries');
});

test('titles the card of purchases without a merchant', async () => {
  await renderTransactions('Sort', [{ categoryId: 'other' }, { categoryId: 'other' }]);

  expect(screen.getByText('Unnamed purchases')).toBeOnTheScreen();
});

test('saves a category from the full list', async () => {
  const { findSaved } = await renderTransactions('Sort', [SHOP]);

  await pressControl('Another category');
  await pressControl('Fuel', 'radio');

  expect((await findSaved('shop'))?.categoryId).toBe('fuel');
});

test('shows the payee again after Undo', async () => {
  await renderTransactions('Sort', [SHOP]);
  await pressControl('Groceries');

  await pressControl('Undo');

  expect(screen.getByText('Awlad Abdo')).toBeOnTheScreen();
});

test('says that all is sorted after the last payee', async () => {
  await renderTransactions('Sort', [TRANSFER]);

  await pressControl('Housing');

  expect(screen.getByText('All sorted')).toBeOnTheScreen();
});

test('returns to a skipped payee', async () => {
  await renderTransactions('Sort', [SHOP]);
  await pressControl('Skip');

  await pressControl('Go through the skipped ones');

  expect(screen.getByText('Awlad Abdo')).toBeOnTheScreen();
});

test('titles an unnamed transfer "Transfer" in Activity', async () => {
  await renderTransactions(['Tabs', { screen: 'Activity' }], [TRANSFER]);

  expect(screen.getByText('Transfer')).toBeOnTheScreen();
});
