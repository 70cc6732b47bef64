import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { renderComponent } from '~/test/components/renderComponent';
import { setWindowMetrics } from '~/test/components/setWindowMetrics';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

test.each([
  ['en', true, [198]],
  ['ar', true, [382]],
  ['en', false, []],
] as const)('in %s, a chip with isSelected %s scrolls its row to %j', async (language, isSelected, expectedOffsets) => {
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
  await renderComponent(
    <ChipRow isScrollable>
      <Chip label="Year" isSelected={isSelected} onPress={jest.fn()} />
    </ChipRow>,
    { language },
  );
  setWindowMetrics({ width: 320, fontScale: 1 });

  fireEvent(screen.getByRole('button'), 'layout', { nativeEvent: { layout: { x: 400, width: 100 } } });

  expect(scrollTo.mock.calls).toEqual(expectedOffsets.map((x) => [{ x, animated: false }]));
});
