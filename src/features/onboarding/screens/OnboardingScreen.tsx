import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useNavigationTheme } from '@/navigation/useNavigationTheme';
import { useTheme } from '@/theme';
import { MonthStartStep } from '../components/MonthStartStep';
import { ProfileStep } from '../components/ProfileStep';
import { StartStep } from '../components/StartStep';
import { SummaryStep, type SummaryParams } from '../components/SummaryStep';
import { WalletStep } from '../components/WalletStep';
import { useOnboardingForms } from '../hooks/useOnboardingForms';
import type { StepName } from '../steps';

type StepParamList = Record<StepName, undefined> & { summary: SummaryParams };
type StepProps = NativeStackScreenProps<StepParamList>;

const Stack = createNativeStackNavigator<StepParamList>();

/** The form state is held outside the stack, so going back loses nothing that was typed. */
export function OnboardingScreen(): ReactNode {
  const { direction } = useTheme();
  const theme = useNavigationTheme();
  const { profileForm, monthForm, walletForm, buildAccount, prepareWalletForm, finishOnboarding, startWithStatement } =
    useOnboardingForms();
  const [country, currency] = useWatch({ control: profileForm.control, name: ['country', 'currency'] });

  function openWalletStep(navigation: StepProps['navigation']): void {
    prepareWalletForm();
    navigation.navigate('wallet');
  }

  return (
    <NavigationContainer theme={theme} direction={direction}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="profile">
          {({ navigation }: StepProps) => (
            <ProfileStep form={profileForm} onNext={() => navigation.navigate('start')} />
          )}
        </Stack.Screen>
        <Stack.Screen name="start">
          {({ navigation }: StepProps) => (
            <StartStep
              country={country}
              onSelect={(source) => navigation.navigate('summary', { account: buildAccount(), source })}
              onImport={startWithStatement}
              onType={() => navigation.navigate('monthStart')}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="summary">
          {({ navigation, route }: NativeStackScreenProps<StepParamList, 'summary'>) => (
            <SummaryStep
              {...route.params}
              onType={() => navigation.replace('monthStart')}
              onCancel={() => navigation.goBack()}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="monthStart">
          {({ navigation }: StepProps) => (
            <MonthStartStep
              form={monthForm}
              country={profileForm.getValues('country')}
              currency={currency}
              onNext={() => openWalletStep(navigation)}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="wallet">{() => <WalletStep form={walletForm} onFinish={finishOnboarding} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
