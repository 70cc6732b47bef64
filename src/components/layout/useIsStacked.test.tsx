import { screen } from '@testing-library/react-native';

import { renderComponent } from '~/test/components/renderComponent';
import { setWindowMetrics } from '~/test/components/setWindowMetrics';
import { Text } from '../text/Text';
import { useIsStacked } from './useIsStacked';

function LayoutName() {
  return <Text>{useIsStacked() ? 'column' : 'row'}</Text>;
}

test.each([
  [320, 1, 'row'],
  [320, 1.3, 'column'],
  [390, 1.3, 'row'],
  [430, 2, 'column'],
])('a window of %i pt at font scale %d gets a %s', async (width, fontScale, expected) => {
  await renderComponent(<LayoutName />);

  setWindowMetrics({ width, fontScale });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
