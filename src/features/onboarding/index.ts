export { DoubleTapGuard } from './components/DoubleTapGuard';
export { OnboardingScreen } from './screens/OnboardingScreen';
