import { createNavigationContainerRef, NavigationContainer, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { flushUpdates } from '~/test/components/flushUpdates';
import { renderComponent } from '~/test/components/renderComponent';
import { Input } from '../forms/Input';
import { SelectInput } from '../forms/SelectInput';
import { Text } from '../text/Text';
import { OverlayProvider } from './OverlayProvider';
import { Sheet } from './Sheet';

function NoteForm() {
  const [note, setNote] = useState('');
  const [walletId, setWalletId] = useState<string>();
  return (
    <>
      <Input accessibilityLabel="Note" value={note} onChangeText={setNote} />
      <SelectInput
        label="Wallet"
        options={[{ value: 'cash', label: 'Cash' }]}
        value={walletId}
        onChange={setWalletId}
      />
    </>
  );
}

function NoteSheet({ hasUnsavedChanges = false }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Sheet title="Edit" isOpen={isOpen} onClose={() => setIsOpen(false)} hasUnsavedChanges={hasUnsavedChanges}>
      <NoteForm />
    </Sheet>
  );
}

test('closes from its close button', async () => {
  await renderComponent(<NoteSheet />);

  fireEvent.press(screen.getByLabelText('Close'));

  expect(screen.queryByLabelText('Note')).toBeNull();
});

test('hides the screen behind it from screen readers', async () => {
  await renderComponent(
    <>
      <Text>Home</Text>
      <NoteSheet />
    </>,
  );

  expect(screen.queryByText('Home')).toBeNull();
});

test('moves the screen reader to its title', async () => {
  const { services } = await renderComponent(<NoteForm />);
  const focusScreenReader = jest.spyOn(services.systemUi, 'focusScreenReader');

  fireEvent.press(screen.getByLabelText('Wallet: Choose'));

  await waitFor(() => expect(focusScreenReader.mock.calls).toHaveLength(1));
});

test('unmounts its content once it has closed', async () => {
  await renderComponent(<NoteSheet />);

  fireEvent.press(screen.getByLabelText('Close'));
  await flushUpdates();

  expect(screen.queryByLabelText('Note', { includeHiddenElements: true })).toBeNull();
});

test('returns to the outer sheet after a choice in a nested one', async () => {
  await renderComponent(<NoteSheet />);

  fireEvent.press(screen.getByLabelText('Wallet: Choose'));
  fireEvent.press(screen.getByText('Cash'));

  expect(screen.getByLabelText('Wallet: Cash')).toBeOnTheScreen();
});

test.each([
  ['Keep editing', 1],
  ['Discard', 0],
])('asks about unsaved changes, and "%s" leaves %i form open', async (answer, expectedCount) => {
  await renderComponent(<NoteSheet hasUnsavedChanges />);

  fireEvent.press(screen.getByLabelText('Close'));
  fireEvent.press(screen.getByText(answer));
  await flushUpdates();

  expect(screen.queryAllByLabelText('Note')).toHaveLength(expectedCount);
});

test('keeps typed text while OverlayProvider hides it', async () => {
  const buildTree = (isHidden: boolean) => (
    <OverlayProvider isHidden={isHidden}>
      <NoteSheet />
    </OverlayProvider>
  );
  await renderComponent(buildTree(false));
  fireEvent.changeText(screen.getByLabelText('Note'), 'rent');

  screen.rerender(buildTree(true));
  expect(screen.queryByLabelText('Note')).toBeNull();

  screen.rerender(buildTree(false));
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('rent');
});

describe('inside a navigator', () => {
  type Routes = { Editor: undefined; Pro: undefined };
  const Stack = createNativeStackNavigator<Routes>();
  const navigationRef = createNavigationContainerRef<Routes>();

  function RouteName() {
    return <Text>{`Sheet of ${useRoute().name}`}</Text>;
  }

  beforeEach(() =>
    renderComponent(
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          <Stack.Screen name="Editor">
            {() => (
              <Sheet title="Edit" isOpen onClose={jest.fn()}>
                <RouteName />
              </Sheet>
            )}
          </Stack.Screen>
          <Stack.Screen name="Pro">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>,
    ),
  );

  test('gives its content the route of its screen', () => {
    expect(screen.getByText('Sheet of Editor')).toBeOnTheScreen();
  });

  test('hides while another screen has the focus', () => {
    act(() => navigationRef.navigate('Pro'));
    expect(screen.queryByText('Sheet of Editor')).toBeNull();

    act(() => navigationRef.goBack());
    expect(screen.getByText('Sheet of Editor')).toBeOnTheScreen();
  });
});
