import {fireEvent, screen} from '@testing-library/react-native';
import {QrScanner} from '../../components/device/QrScanner';
import {refuse} from '../../testing/cannedServer';
import {renderApp} from '../../testing/render';

const scanner = async () => {
  await screen.findByLabelText(/^Camera/);
  return screen.UNSAFE_getByType(QrScanner);
};

test('a scanned link joins, and any other QR is ignored', async () => {
  const {server} = await renderApp('/j');
  fireEvent(await scanner(), 'scan', 'https://example.com/menu');
  fireEvent(await scanner(), 'scan', 'https://club.test/j/ABC234');
  expect(await screen.findByText('Friday Night')).toBeTruthy();
  expect(server.callsTo('POST /events/join')).toMatchObject([
    {body: {code: 'ABC234'}},
  ]);
});

test('without the camera, the code is typed', async () => {
  await renderApp('/j', {answers: {'POST /events/join': refuse('closed')}});
  fireEvent(await scanner(), 'unavailable', 'blocked');
  await screen.findByText('Camera access is off');
  fireEvent.changeText(screen.getByLabelText('Event code'), 'abc 234');
  expect(await screen.findByText(/This event isn't live/)).toBeTruthy();
});
