import { fireEvent, screen } from '@testing-library/react-native';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { renderComponent } from '~/test/components/renderComponent';
import { Text } from '../text/Text';
import { SwipeableRow } from './SwipeableRow';

const DELETE_ACTION = { label: 'Delete', icon: Trash2, tint: 'red', onPress: jest.fn() } as const;

function Row(props: { recyclingKey?: string; isDisabled?: boolean }) {
  return (
    <SwipeableRow actions={[DELETE_ACTION]} recyclingKey="first" {...props}>
      <Text>Coffee</Text>
    </SwipeableRow>
  );
}

test.each([
  ['recycled', { recyclingKey: 'second' }],
  ['disabled', { isDisabled: true }],
])('removes the actions of a swiped row when it is %s', async (_name, props) => {
  await renderComponent(<Row />);
  fireEvent(screen.getByText('Coffee'), 'swipeableOpenStartDrag');
  const actionLabel = screen.getByText('Delete', { includeHiddenElements: true });

  screen.rerender(<Row {...props} />);

  expect(actionLabel).not.toBeOnTheScreen();
});
