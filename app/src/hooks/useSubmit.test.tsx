import {object, text} from '@live-requests/domain/schema';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {call, post} from '../api/http';
import {ControlledField} from '../components/controls/ControlledField';
import {SendButton} from '../components/data/SendButton';
import {socketChanged} from '../store/connection';
import {refuse, timeOut} from '../testing/cannedServer';
import {renderPart} from '../testing/render';
import {useSchemaForm} from './useSchemaForm';
import {useSubmit} from './useSubmit';

const ROUTE = 'POST /notes';
const schema = object({note: text('Note', 20)});

const NoteForm = () => {
  const form = useSchemaForm(schema, {note: ''});
  const sending = useSubmit(form, (values, key) =>
    call(post('/notes', values, key)),
  );
  return (
    <>
      <ControlledField control={form.control} name="note" label="Note" />
      <SendButton state={sending} label="Send" onPress={sending.submit} />
    </>
  );
};

const type = (note: string) =>
  fireEvent.changeText(screen.getByLabelText('Note'), note);
const press = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', {name, busy: false}));

test('Retry keeps the key, and an edit or a success changes it', async () => {
  const {server} = await renderPart(<NoteForm />, {
    answers: {[ROUTE]: timeOut},
  });
  const sendAs = async (button: string) => {
    const before = server.callsTo(ROUTE).length;
    await press(button);
    await waitFor(() => expect(server.callsTo(ROUTE)).toHaveLength(before + 1));
    return server.callsTo(ROUTE)[before]!.key;
  };

  type('hello');
  const first = await sendAs('Send');
  expect(await sendAs('Retry')).toBe(first);
  type('hello again');
  server.answers[ROUTE] = {};
  const edited = await sendAs('Retry');
  const repeated = await sendAs('Send');
  expect(new Set([first, edited, repeated]).size).toBe(3);
});

test("the schema's and the server's field errors show beside the field", async () => {
  await renderPart(<NoteForm />, {
    answers: {[ROUTE]: refuse('invalid', {fields: {note: 'Say more'}})},
  });
  await press('Send');
  await screen.findByText('Note is required');
  type('hi');
  await press('Send');
  expect(await screen.findByText('Say more')).toBeTruthy();
  expect(screen.getByDisplayValue('hi')).toBeTruthy();
});

test('sending is off while offline', async () => {
  const {store} = await renderPart(<NoteForm />);
  await waitFor(() =>
    expect(store.getState().connection.socket).toBe('connected'),
  );
  await act(async () => store.dispatch(socketChanged('lost')));
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});
