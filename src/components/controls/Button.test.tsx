import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '~/test/components/renderComponent';
import { Button } from './Button';

test('ignores a second tap while the handler is pending', async () => {
  const saveRecord = jest.fn(() => new Promise(() => {}));
  await renderComponent(<Button label="Save" onPress={saveRecord} />);

  fireEvent.press(screen.getByText('Save'));
  fireEvent.press(screen.getByText('Save'));

  expect(saveRecord).toHaveBeenCalledTimes(1);
});

test('is busy until the handler settles', async () => {
  await renderComponent(<Button label="Save" onPress={() => Promise.resolve()} />);

  fireEvent.press(screen.getByText('Save'));
  expect(screen.getByRole('button')).toBeBusy();

  await act(() => Promise.resolve());
  expect(screen.getByRole('button')).not.toBeBusy();
});

test('shows an error toast when the handler rejects', async () => {
  const { t } = await renderComponent(<Button label="Save" onPress={() => Promise.reject(new Error('disk full'))} />);

  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText(t('common.errors.actionFailed'))).toBeOnTheScreen();
});

test('shows an error toast when the handler throws', async () => {
  function throwError() {
    throw new Error('amount is not an integer');
  }
  const { t } = await renderComponent(<Button label="Save" onPress={throwError} />);

  fireEvent.press(screen.getByText('Save'));

  expect(screen.getByText(t('common.errors.actionFailed'))).toBeOnTheScreen();
});
