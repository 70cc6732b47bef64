/** The typed path, in order. Each is a route of the onboarding stack. */
export const STEP_NAMES = ['profile', 'start', 'monthStart', 'wallet'] as const;

export type StepName = (typeof STEP_NAMES)[number];
