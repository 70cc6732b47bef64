import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '~/test/components/renderComponent';
import { Text } from '../text/Text';
import { ErrorBoundary } from './ErrorBoundary';

afterEach(() => jest.restoreAllMocks());

test('renders its children again after a retry', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const readTitle = jest.fn((): string => {
    throw new Error('render failed');
  });
  const Title = () => <Text>{readTitle()}</Text>;
  await renderComponent(
    <ErrorBoundary>
      <Title />
    </ErrorBoundary>,
  );

  readTitle.mockReturnValue('Home');
  fireEvent.press(screen.getByText('Try again'));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});

test('an error in the first render of the app hides the splash screen', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const FailingScreen = () => {
    throw new Error('render failed');
  };

  const { services } = await renderComponent(<FailingScreen />);

  expect(services.systemUi.isSplashVisible).toBe(false);
});
