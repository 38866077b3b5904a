import { fireEvent, screen } from '@testing-library/react-native';

import { ListRow, SwipeRow } from '..';
import { renderComponent } from './renderComponent';

it('offers its actions to screen readers on the row', async () => {
  const onDelete = jest.fn();
  await renderComponent(
    <SwipeRow itemId="1" actions={[{ label: 'Delete', icon: 'trash', onPress: onDelete }]}>
      <ListRow title="Corner Shop" onPress={jest.fn()} />
    </SwipeRow>,
  );

  fireEvent(screen.getByRole('button'), 'accessibilityAction', { nativeEvent: { actionName: 'Delete' } });

  expect(onDelete).toHaveBeenCalledTimes(1);
});
