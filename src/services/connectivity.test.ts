import { createConnectivityState } from './connectivity';

test('reports only changes of state', () => {
  const connectivity = createConnectivityState();
  const listener = jest.fn();
  connectivity.subscribeToStatus(listener);

  for (const isOnline of [true, false, false, true]) connectivity.setOnline(isOnline);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('reports nothing after unsubscribe', () => {
  const connectivity = createConnectivityState();
  const listener = jest.fn();
  const unsubscribe = connectivity.subscribeToStatus(listener);

  unsubscribe();
  connectivity.setOnline(false);

  expect(listener).not.toHaveBeenCalled();
});
