import { act, screen } from '@testing-library/react-native';

import { renderApp } from '~/test/components/renderApp';

jest.useFakeTimers({ advanceTimers: true });

test('a lookup with no response fails after its timeout', async () => {
  const { services, openRoute, t } = await renderApp();
  jest.spyOn(services.serverFunctions, 'callFunction').mockReturnValue(new Promise(() => undefined));
  await openRoute('NearbyAtms');

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await screen.findByText(t('places.failed'))).toBeOnTheScreen();
});
