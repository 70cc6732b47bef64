import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '~/test/components/renderComponent';
import { AddButton } from './AddButton';

function fireTouch(eventName: string, pageX: number) {
  fireEvent(screen.getByLabelText('Quick add'), eventName, { nativeEvent: { pageX, pageY: 800 } });
}

test('a tap calls onAdd and reports no hold', async () => {
  const [onAdd, onHoldRelease] = [jest.fn(), jest.fn()];
  await renderComponent(<AddButton onAdd={onAdd} onHoldStart={jest.fn()} onHoldRelease={onHoldRelease} />);

  fireTouch('pressOut', 340);
  fireTouch('press', 340);

  expect(onAdd).toHaveBeenCalledTimes(1);
  expect(onHoldRelease).not.toHaveBeenCalled();
});

test.each([
  { path: [330], isCancelled: false },
  { path: [200], isCancelled: true },
  { path: [200, 330], isCancelled: false },
])('a hold that slides through $path reports isCancelled $isCancelled', async ({ path, isCancelled }) => {
  const onHoldRelease = jest.fn();
  await renderComponent(<AddButton onAdd={jest.fn()} onHoldStart={jest.fn()} onHoldRelease={onHoldRelease} />);

  fireTouch('longPress', 340);
  path.forEach((pageX) => fireTouch('pressMove', pageX));
  fireTouch('pressOut', 340);

  expect(onHoldRelease.mock.calls).toEqual([[isCancelled]]);
});
