import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {heldReceipt} from '../../services/billing/receipts';
import {timeOut, type Answers, type SeenCall} from '../../testing/cannedServer';
import {aPayment} from '../../testing/records';
import {renderPart} from '../../testing/render';
import {PaySheet} from './PaySheet';

const OPEN = 'POST /payments';
const CONFIRM = 'POST /payments/payment-1/confirm';

const judge = ({body}: SeenCall) => ({
  payment: aPayment({
    status: body.receipt === 'local:paid' ? 'paid' : 'failed',
  }),
});

const press = async (name: string, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, {name}));

const show = async (answers: Answers = {}) => {
  const onPaid = jest.fn();
  const app = await renderPart(
    <PaySheet
      kind="boost"
      refId="request-1"
      amountCents={500}
      currency="USD"
      title="Boost your song"
      item="Levitating"
      promise="Moves you up."
      onPaid={onPaid}
      onClose={jest.fn()}
    />,
    {answers: {[OPEN]: {payment: aPayment()}, [CONFIRM]: judge, ...answers}},
  );
  await screen.findByText('Test payment');
  const keys = () => app.server.callsTo(OPEN).map(({key}) => key);
  return {...app, onPaid, keys};
};

test('a double tap pays once', async () => {
  const {onPaid, keys} = await show();
  const pay = screen.getByRole('button', {name: 'Pay $5.00'});
  fireEvent.press(pay);
  fireEvent.press(pay);
  await waitFor(() => expect(onPaid).toHaveBeenCalledTimes(1));
  expect(keys()).toHaveLength(1);
});

test.each([
  ['Fail', 'Payment failed'],
  ['Abandon', 'Payment cancelled'],
])('after "%s", Retry opens a new payment', async (outcome, notice) => {
  const {onPaid, keys} = await show();
  await press(outcome, 'radio');
  await press('Pay $5.00');
  await screen.findByText(notice);
  expect(onPaid).not.toHaveBeenCalled();

  await press('Succeed', 'radio');
  await press('Retry');
  await waitFor(() => expect(onPaid).toHaveBeenCalled());
  expect(new Set(keys()).size).toBe(2);
});

test('after a lost reply, Retry resumes the same payment with the same receipt', async () => {
  const {onPaid, keys, server} = await show({[CONFIRM]: timeOut});
  await press('Pay $5.00');
  await screen.findByText(/taking too long/);
  server.answers[CONFIRM] = judge;
  await press('Fail', 'radio');
  await press('Retry');
  await waitFor(() => expect(onPaid).toHaveBeenCalled());
  expect(new Set(keys()).size).toBe(1);
});

test('a receipt that outlives the app is handed over at the next launch', async () => {
  await show({[CONFIRM]: timeOut});
  await press('Pay $5.00');
  await screen.findByText(/taking too long/);
  screen.unmount();

  const {server} = await renderPart(<></>, {
    relaunch: true,
    answers: {[CONFIRM]: judge},
  });
  await waitFor(async () => expect(await heldReceipt('payment-1')).toBeNull());
  expect(server.callsTo(CONFIRM)).toMatchObject([
    {body: {receipt: 'local:paid'}},
  ]);
});

test('money for something that has gone is shown as refunded', async () => {
  const payment = aPayment({status: 'refunded', refundReason: 'sold_out'});
  const {onPaid} = await show({[CONFIRM]: {payment}});
  await press('Pay $5.00');
  expect(await screen.findByText('Sold out')).toBeTruthy();
  expect(onPaid).not.toHaveBeenCalled();
});
