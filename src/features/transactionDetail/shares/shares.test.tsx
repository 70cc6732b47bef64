import { screen } from '@testing-library/react-native';

import { DINNER_RECORDS, SPLIT_DINNER_RECORDS } from '~/dev/fixtures/aheadRecords';
import { renderApp } from '~/test/components/renderApp';
import { fillField, pressControl, pressText } from '~/test/components/userActions';

const renderDinner = (records = DINNER_RECORDS) =>
  renderApp({ records, route: ['TransactionDetail', { transactionId: 'dinner' }] });

async function addPerson(name: string) {
  await pressControl('Add a person');
  await fillField('Name', name);
  await pressControl('Add');
}

async function openSplitWithKarim() {
  const app = await renderDinner();
  await pressText('Split with people');
  await addPerson('Karim');
  return app;
}

describe('Split with people', () => {
  test('saves equal shares', async () => {
    const { getServerData } = await openSplitWithKarim();

    await pressControl(/your share is 620/);

    expect((await getServerData()).transactions[0]?.records[0]?.shares).toMatchObject([
      { weight: 620_00 },
      { weight: 620_00 },
    ]);
  });

  test('refuses amounts over the bill', async () => {
    const { t } = await openSplitWithKarim();

    await pressText('By amount');
    await fillField('Karim', '2000');
    await pressControl(/your share is/);

    expect(screen.getByText(t('shares.errors.overTotal'))).toBeOnTheScreen();
  });

  test('refuses a repeated name', async () => {
    const { t } = await openSplitWithKarim();

    await addPerson('karim');

    expect(screen.getByText(t('shares.errors.repeatedName'))).toBeOnTheScreen();
  });

  test('settles the share of the person who is named as the sender of a credit', async () => {
    await renderDinner(SPLIT_DINNER_RECORDS);

    await pressControl(/From .?Salma/);

    expect(screen.getAllByText('Settled')).toHaveLength(2);
  });
});
