import { getPaySchedule } from '@safi/core/ledger';
import { buildTestData } from '@safi/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildWeeklyRecords } from '~/dev/fixtures/budgetRecords';
import { renderApp } from '~/test/components/renderApp';
import { pressText } from '~/test/components/userActions';

const records = buildWeeklyRecords(buildTestData().ledger);

test.each([
  [['Last day'], { kind: 'monthly', day: 31 }],
  [['Last working day'], { kind: 'lastWorkingDay', weekendDays: [5, 6] }],
  [['Twice a month'], { kind: 'twiceMonthly', day: 15, secondDay: 31 }],
  [['By week', '2 weeks', '28'], { kind: 'weekly', weekCount: 2, anchorDate: '2027-01-28' }],
  [['25', 'When my salary arrives'], { kind: 'monthly', day: 25, followsSalary: true }],
])('Settings saves the choice %j', async (labels, expectedSchedule) => {
  const { getServerData } = await renderApp({ route: 'Settings' });

  for (const label of ['Pay period', ...labels, 'Save']) await pressText(label);

  expect(getPaySchedule((await getServerData()).ledger)).toEqual(expectedSchedule);
});

describe('with weekly pay', () => {
  const renderBudgets = () => renderApp({ records, route: ['Tabs', { screen: 'Budgets' }] });

  test('Home counts down to the next payday', async () => {
    await renderApp({ records });

    expect(screen.getByText('5 days to payday')).toBeOnTheScreen();
  });

  test('Activity opens on this week', async () => {
    await renderApp({ records, route: ['Tabs', { screen: 'Activity' }] });

    expect(screen.getByText('This week')).toBeOnTheScreen();
    expect(screen.queryByText('Zooba')).toBeNull();
  });

  test("Budgets explains the day's figure by the weekly target", async () => {
    await renderBudgets();

    await pressText('How today’s 350 is worked out');

    expect(screen.getByText('Weekly target')).toBeOnTheScreen();
  });

  test('a category shows what last week left', async () => {
    await renderBudgets();

    expect(screen.getByText('350 of 720 · 120 carried over')).toBeOnTheScreen();
  });

  test('turning carry-over off restores the plain limit', async () => {
    const { t } = await renderBudgets();

    for (const label of ['Edit', 'Food', 'Carry over', 'Save']) await pressText(label);
    fireEvent.press(screen.getByRole('button', { name: t('common.actions.back') }));

    expect(await screen.findByText('350 of 600')).toBeOnTheScreen();
  });
});
