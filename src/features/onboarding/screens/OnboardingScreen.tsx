import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useNavigationTheme } from '@/navigation/useNavigationTheme';
import { useTheme } from '@/theme';
import { MonthStartStep } from '../components/MonthStartStep';
import { ProfileStep } from '../components/ProfileStep';
import { WalletStep } from '../components/WalletStep';
import { useOnboardingForms } from '../hooks/useOnboardingForms';
import type { StepName } from '../steps';

type StepParamList = Record<StepName, undefined>;
type StepProps = NativeStackScreenProps<StepParamList>;

const Stack = createNativeStackNavigator<StepParamList>();

/** The form state is held outside the stack, so going back loses nothing that was typed. */
export function OnboardingScreen(): ReactNode {
  const { direction } = useTheme();
  const theme = useNavigationTheme();
  const { profileForm, walletForm, prepareWalletForm, finishOnboarding } = useOnboardingForms();

  function openWalletStep(navigation: StepProps['navigation']): void {
    prepareWalletForm();
    navigation.navigate('wallet');
  }

  return (
    <NavigationContainer theme={theme} direction={direction}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="profile">
          {({ navigation }: StepProps) => (
            <ProfileStep form={profileForm} onNext={() => navigation.navigate('monthStart')} />
          )}
        </Stack.Screen>
        <Stack.Screen name="monthStart">
          {({ navigation }: StepProps) => (
            <MonthStartStep form={profileForm} onNext={() => openWalletStep(navigation)} />
          )}
        </Stack.Screen>
        <Stack.Screen name="wallet">{() => <WalletStep form={walletForm} onFinish={finishOnboarding} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
