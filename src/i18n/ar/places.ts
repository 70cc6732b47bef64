import type { places as english } from '../en/places';
import type { ArabicMessages } from '../messageTypes';

export const places: ArabicMessages<typeof english> = {};
