import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './flushUpdates';

/** Presses the topmost element with `text`, and waits for the result. */
export async function pressText(text: string): Promise<void> {
  fireEvent.press((await screen.findAllByText(text)).at(-1)!);
  await flushUpdates();
}

/** Presses the topmost control with `name` and `role`, and waits for the result. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
  await flushUpdates();
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}
