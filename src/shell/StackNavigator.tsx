import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import type { RootStackParamList } from '@/navigation/routes';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator<RootStackParamList>();
const SCREEN_ENTRIES = Object.entries(SCREENS) as [keyof RootStackParamList, ComponentType][];

/** No route uses a native modal presentation, which iOS would draw above sheets, toasts and the lock. */
export function StackNavigator(): ReactNode {
  return (
    <Stack.Navigator initialRouteName="Tabs" screenOptions={{ headerShown: false }}>
      {SCREEN_ENTRIES.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
