import { screen } from '@testing-library/react-native';

import { renderApp } from '~/test/components/renderApp';

test('with no wallet, the form says that the loan is an old one', async () => {
  const { t } = await renderApp({ route: 'DebtForm' });

  expect(screen.getByText(t('debts.owedToMe.oldLoanHint'))).toBeOnTheScreen();
});
