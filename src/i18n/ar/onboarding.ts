import type { onboarding as english } from '../en/onboarding';
import type { ArabicMessages } from '../messageTypes';

export const onboarding: ArabicMessages<typeof english> = {};
