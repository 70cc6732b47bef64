import type { Instant } from '@safi/core/calendar';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createErrorReporter } from '@/diagnostics';
import type { AppLifecycleState } from '@/services/appLifecycle';
import type { AuthenticationOutcome, AuthenticationPrompt } from '@/services/biometrics';
import type { DeviceServices } from '@/services/deviceServices';

/** How long Android may take to report `active` after its passcode screen reports success. */
const RESUME_TIMEOUT_MS = 5000;

interface LockState {
  /** Whether the user has authenticated since the app was last in the background. */
  isAuthenticated: boolean;
  /** Set once per return to the app, so that a cancelled prompt does not open again by itself. */
  isPromptDue: boolean;
  isPromptOpen: boolean;
  isActive: boolean;
  outcome?: AuthenticationOutcome;
}

export interface LockController {
  state: StoreApi<LockState>;
  /** Shows the system prompt. Never rejects. */
  authenticateUser: (prompt: AuthenticationPrompt) => Promise<AuthenticationOutcome>;
  /** Locks on every move to the background, until the returned function is called. */
  startLocking: () => () => void;
}

/** A phone with no screen lock has nothing to check, and must not shut its owner out. */
export function isAccessGranted(outcome: AuthenticationOutcome): boolean {
  return outcome === 'success' || outcome === 'unavailable';
}

export function createLockController(
  {
    appLifecycle,
    biometrics,
    clock,
    deviceInfo,
  }: Pick<DeviceServices, 'appLifecycle' | 'biometrics' | 'clock' | 'deviceInfo'>,
  startsLocked: boolean,
): LockController {
  const state = createStore<LockState>(() => ({
    isAuthenticated: !startsLocked,
    isPromptDue: startsLocked,
    isPromptOpen: false,
    isActive: appLifecycle.getState() === 'active',
  }));
  let backgroundSuccessAt: Instant | undefined;

  function lockApp(): void {
    state.setState({ isAuthenticated: false, isPromptDue: true, outcome: undefined });
  }

  /** A clock that was set back counts as a timeout too. */
  function hasResumeTimedOut(): boolean {
    return backgroundSuccessAt !== undefined && Math.abs(clock.getNow() - backgroundSuccessAt) > RESUME_TIMEOUT_MS;
  }

  function handleLifecycleChange(lifecycleState: AppLifecycleState): void {
    if (lifecycleState === 'background') {
      // Android's passcode screen is another activity, so its own prompt can send the app to the background.
      const isCausedByPrompt = state.getState().isPromptOpen && deviceInfo.platform === 'android';
      if (isCausedByPrompt) state.setState({ isAuthenticated: false });
      else lockApp();
    }
    if (lifecycleState === 'active') {
      if (hasResumeTimedOut()) lockApp();
      backgroundSuccessAt = undefined;
    }
    state.setState({ isActive: lifecycleState === 'active' });
  }

  async function authenticateUser(prompt: AuthenticationPrompt): Promise<AuthenticationOutcome> {
    if (state.getState().isPromptOpen) return 'cancelled';
    state.setState({ isPromptOpen: true, isPromptDue: false, outcome: undefined });
    const outcome = await biometrics.authenticateUser(prompt).catch(createErrorReporter('authenticateUser', 'failed'));

    // A new prompt is due when the user left the app during this one.
    if (isAccessGranted(outcome) && !state.getState().isPromptDue) {
      if (appLifecycle.getState() === 'background') backgroundSuccessAt = clock.getNow();
      state.setState({ isAuthenticated: true });
    }
    state.setState({ isPromptOpen: false, outcome });
    return outcome;
  }

  function startLocking(): () => void {
    state.setState({ isActive: appLifecycle.getState() === 'active' });
    return appLifecycle.subscribeToState(handleLifecycleChange);
  }

  return { state, authenticateUser, startLocking };
}
