import type {
  AppFrame,
  ServerFrame,
  ServerFrames,
} from '@live-requests/domain/live/frames';

type Script = (frame: AppFrame, socket: FakeSocket) => void;

/** Answers as a healthy server does. */
const answerPolitely: Script = ({type, data}, socket) => {
  const now = new Date().toISOString();
  if (type === 'join') {
    socket.emit('joined', {now, eventId: data.eventId});
  } else if (type === 'ping') {
    socket.emit('pong', {now});
  } else {
    socket.emit('ack', {key: data.key});
  }
};

/** Stands in for `WebSocket`, and emits the frames that a test scripts. */
export class FakeSocket {
  static all: FakeSocket[] = [];
  /** False makes every new connection fail. */
  static reachable = true;
  static script = answerPolitely;

  static install(): void {
    FakeSocket.all = [];
    FakeSocket.reachable = true;
    FakeSocket.script = answerPolitely;
    Object.assign(globalThis, {WebSocket: FakeSocket});
  }

  static get latest(): FakeSocket {
    const socket = FakeSocket.all[FakeSocket.all.length - 1];
    if (!socket) {
      throw new Error('No socket has been opened');
    }
    return socket;
  }

  readonly sent: AppFrame[] = [];
  closed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: {data: string}) => void) | null = null;
  onclose: ((event: {code: number}) => void) | null = null;

  constructor(readonly url: string) {
    FakeSocket.all.push(this);
    void Promise.resolve().then(() =>
      FakeSocket.reachable ? this.onopen?.() : this.drop(),
    );
  }

  send(text: string): void {
    const frame = JSON.parse(text) as AppFrame;
    this.sent.push(frame);
    void Promise.resolve().then(() => FakeSocket.script(frame, this));
  }

  close(): void {
    this.closed = true;
  }

  emit<Type extends ServerFrame['type']>(
    type: Type,
    data: ServerFrames[Type],
  ): void {
    this.onmessage?.({data: JSON.stringify({type, data})});
  }

  /** Closes from the server's side. */
  drop(code = 1006): void {
    this.onclose?.({code});
  }
}
