import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '~/test/components/renderComponent';
import { pressText } from '~/test/components/userActions';
import { showToast } from './toastStore';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const undoChange = jest.fn();
const announceText = jest.fn();

beforeEach(async () => {
  jest.clearAllMocks();
  const { services } = await renderComponent(<></>);
  services.systemUi.announceText = announceText;
  act(() => showToast({ message: 'Added Uber', onUndo: undoChange }));
});

test('offers Undo for 8 seconds', () => {
  act(() => jest.advanceTimersByTime(7999));
  expect(screen.getByText('Undo')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText('Undo')).toBeNull();
});

test('Undo runs the handler and dismisses the toast', () => {
  fireEvent.press(screen.getByText('Undo'));

  expect(undoChange).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Added Uber')).toBeNull();
});

test('a failed Undo can be pressed again', async () => {
  undoChange.mockRejectedValueOnce(new Error('commit failed'));
  await pressText('Undo');

  await pressText('Undo');

  expect(undoChange).toHaveBeenCalledTimes(2);
});

test('a replacement toast gets its own timeout', () => {
  act(() => jest.advanceTimersByTime(7000));
  act(() => showToast({ message: 'Added Talabat', onUndo: undoChange }));
  act(() => jest.advanceTimersByTime(7000));

  expect(screen.getByText('Added Talabat')).toBeOnTheScreen();
});

test('announces the message to screen readers', () => {
  expect(announceText).toHaveBeenCalledWith('Added Uber');
});
