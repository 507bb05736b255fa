import {render, screen, userEvent} from '@testing-library/react-native';
import Flag from 'lucide-react-native/icons/flag';
import {Dimensions} from 'react-native';
import {ThemeProvider} from '../theme/ThemeProvider';
import {ActionSheet} from './ActionSheet';
import {ConfirmDialog} from './ConfirmDialog';

test.each([360, 1024])(
  'at %i wide, a menu puts the destructive row last and closes on a choice',
  async width => {
    Dimensions.set({window: {width, height: 800, scale: 2, fontScale: 1}});
    const [close, remove] = [jest.fn(), jest.fn()];
    render(
      <ActionSheet
        visible
        title="Message"
        onClose={close}
        actions={[
          {label: 'Delete', icon: Flag, destructive: true, onPress: remove},
          {label: 'Report', icon: Flag, onPress: jest.fn()},
        ]}
      />,
      {wrapper: ThemeProvider},
    );
    const rows = await screen.findAllByText(
      /Delete|Report/,
      {},
      {timeout: 60_000},
    );
    expect(rows[1]).toHaveTextContent('Delete');

    await userEvent.press(screen.getByRole('button', {name: 'Delete'}));
    expect(remove).toHaveBeenCalledTimes(1);
    expect(close).toHaveBeenCalledTimes(1);
  },
);

test('cancelling a confirmation does not carry it out', async () => {
  const [close, confirm] = [jest.fn(), jest.fn()];
  render(
    <ConfirmDialog
      visible
      title="End the event?"
      confirmLabel="End event"
      onConfirm={confirm}
      onClose={close}
    />,
    {wrapper: ThemeProvider},
  );
  await userEvent.press(screen.getByRole('button', {name: 'Cancel'}));
  expect(close).toHaveBeenCalledTimes(1);
  expect(confirm).not.toHaveBeenCalled();
});
