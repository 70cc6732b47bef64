import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './flushUpdates';

/** Presses the topmost element with `text`, and waits for the result. */
export async function pressText(text: string): Promise<void> {
  fireEvent.press((await screen.findAllByText(text)).at(-1)!);
  await flushUpdates();
}
