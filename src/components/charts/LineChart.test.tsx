import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '~/test/components/renderComponent';
import { LineChart } from './LineChart';

const POINTS = [
  { label: 'Dec', value: 100, valueLabel: 'EGP 1' },
  { label: 'Jan', value: 200, valueLabel: 'EGP 2' },
];

test.each([
  ['en', 'EGP 1'],
  ['ar', 'EGP 2'],
] as const)('a touch at the left edge in language %s shows %s', async (language, expected) => {
  await renderComponent(<LineChart points={POINTS} accessibilityLabel="Net worth rose" />, { language });
  const chart = screen.getByLabelText('Net worth rose');

  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 10 } });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
