import { act, screen } from '@testing-library/react-native';

import { usePreferences } from '@/preferences';
import { renderComponent } from '~/test/components/renderComponent';
import { AmountText } from './AmountText';
import { HighlightedText } from './HighlightedText';

function hideAmounts() {
  act(() => usePreferences.setState({ areAmountsHidden: true }));
}

test.each([
  [64_900, 'EGP', '649.00'],
  [-1_250_500, 'KWD', '−1,250.500'],
  [900, 'JPY', '900'],
])('shows %i minor units of %s as %s', async (amountMinor, currency, expected) => {
  await renderComponent(<AmountText amountMinor={amountMinor} currency={currency} />);

  expect(screen.getByLabelText(`${expected} ${currency}`)).toHaveTextContent(expected);
});

test('isolates the digits and puts the label after them in Arabic', async () => {
  await renderComponent(<AmountText amountMinor={-49_591} currency="EGP" hasCurrencyLabel />, { language: 'ar' });

  expect(screen.getByText('\u2066−495.91\u2069 ج.م')).toBeOnTheScreen();
});

test('masks a hidden amount on screen and for screen readers', async () => {
  const { t } = await renderComponent(<AmountText amountMinor={49_591} currency="EGP" />);

  hideAmounts();

  expect(screen.getByLabelText(t('common.states.amountHidden'))).toHaveTextContent('••••');
});

test('masks the numbers of a quoted bank text while amounts are hidden', async () => {
  await renderComponent(<HighlightedText text="Paid 1,250.50, balance ٩٠٠" spans={[{ start: 5, end: 13 }]} />);

  hideAmounts();

  expect(screen.getByText('Paid ••••, balance ••••')).toBeOnTheScreen();
});
