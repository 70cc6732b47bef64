import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

import { createBrowserRoot } from './preview/createBrowserRoot';

// The device adapters throw when a browser imports them, so only a phone loads `PhoneRoot`.
registerRootComponent(Platform.OS === 'web' ? createBrowserRoot() : lazy(() => import('./preview/PhoneRoot')));
