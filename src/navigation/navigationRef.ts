import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

/** Navigation for code outside a screen. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
