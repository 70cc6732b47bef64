import { act } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';

import { endAnimations } from './nativeAnimations';

/** Start-up is the longest chain of effects that each await a fake: preferences, fonts, session, store, pull. */
const RENDER_PASS_COUNT = 10;

/** Ends animations, lets the fakes' promises settle and renders the results. It also works under fake timers. */
export async function flushUpdates(): Promise<void> {
  for (let passIndex = 0; passIndex < RENDER_PASS_COUNT; passIndex += 1) {
    await act(() => {
      endAnimations();
      return setImmediate();
    });
  }
}
