import {fireEvent, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {reportError} from '../../services/crash';
import {renderPart} from '../../testing/render';
import {Contained} from './Contained';

jest.mock('../../services/crash');

test('a crash is reported, and the screen can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let broken = true;
  const Flaky = () => {
    if (broken) {
      throw new Error('broken');
    }
    return <Text>Mended</Text>;
  };
  await renderPart(
    <Contained>
      <Flaky />
    </Contained>,
  );
  const tryAgain = await screen.findByRole('button', {name: 'Try again'});
  expect(reportError).toHaveBeenCalledWith(new Error('broken'));

  broken = false;
  fireEvent.press(tryAgain);
  expect(await screen.findByText('Mended')).toBeTruthy();
});
