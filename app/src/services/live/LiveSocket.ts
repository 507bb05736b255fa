import {
  CLOSE_CODES,
  type AppFrame,
  type ServerFrame,
} from '@live-requests/domain/live/frames';
import type {Problem} from '@live-requests/domain/reasons';
import {OFFLINE} from '../../api/errors';
import {Acknowledgements} from './Acknowledgements';
import {reconnectDelay} from './backoff';
import {Connection} from './Connection';

/** `connecting` lasts only for a grace period, so a blip or a launch shows no banner. */
export type SocketStatus = 'idle' | 'connecting' | 'connected' | 'lost';

export type KeyedFrame = Extract<AppFrame, {data: {key: string}}>;

const GRACE_MS = 3000;
const QUICK_PROBE_MS = 3000;

interface Options {
  url: string;
  token: string;
  eventId: string | null;
  onStatus(status: SocketStatus): void;
  onFrame(frame: ServerFrame): void;
  /** The first `joined` of each connection: anything may have changed before it. */
  onConnected(): void;
  onEventRefused(): void;
  onSignedOut(): void;
}

/** One session's place in the server's rooms, kept up across lost connections. */
export class LiveSocket {
  private readonly acknowledgements = new Acknowledgements();
  private connection: Connection | null = null;
  private status: SocketStatus = 'idle';
  private eventId: string | null;
  private failures = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private graceTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: Options) {
    this.eventId = options.eventId;
  }

  start(): void {
    this.beginGrace();
    this.connect();
  }

  stop(): void {
    this.disconnect();
    clearTimeout(this.graceTimer);
    this.setStatus('idle');
  }

  follow(eventId: string | null): void {
    if (eventId !== this.eventId) {
      this.eventId = eventId;
      this.join();
    }
  }

  /** For when the connection is in doubt: back in the foreground, or on another network. */
  check(): void {
    if (this.status === 'connected') {
      this.connection?.probe(QUICK_PROBE_MS);
    } else {
      this.connect();
    }
  }

  /** For when the network is reported gone, which a socket can take minutes to notice. */
  reconnect(): void {
    this.beginGrace();
    this.connect();
  }

  /** Resolves on the server's `ack`. Nothing is queued or sent again. */
  send(frame: KeyedFrame): Promise<void> {
    if (this.status !== 'connected') {
      return Promise.reject(OFFLINE);
    }
    const acknowledged = this.acknowledgements.expect(frame.data.key);
    this.connection?.send(frame);
    return acknowledged;
  }

  private connect(): void {
    this.disconnect();
    this.connection = new Connection(this.options.url, {
      onOpen: () => this.join(),
      onFrame: frame => this.receive(frame),
      onLost: closeCode =>
        closeCode === CLOSE_CODES.signedOut
          ? this.options.onSignedOut()
          : this.retryLater(),
    });
  }

  private disconnect(): void {
    clearTimeout(this.retryTimer);
    this.connection?.close();
    this.connection = null;
    this.acknowledgements.failAll(OFFLINE);
  }

  private retryLater(): void {
    this.disconnect();
    this.beginGrace();
    this.retryTimer = setTimeout(
      () => this.connect(),
      reconnectDelay(this.failures++, Math.random()),
    );
  }

  private join(): void {
    this.connection?.send({
      type: 'join',
      data: {token: this.options.token, eventId: this.eventId ?? undefined},
    });
  }

  private receive(frame: ServerFrame): void {
    if (frame.type === 'joined' && this.status !== 'connected') {
      this.failures = 0;
      clearTimeout(this.graceTimer);
      this.setStatus('connected');
      this.options.onConnected();
    } else if (frame.type === 'ack') {
      this.acknowledgements.settle(frame.data.key);
    } else if (frame.type === 'refused') {
      const {key, ...problem} = frame.data;
      if (key) {
        this.acknowledgements.settle(key, problem);
      } else {
        this.joinRefused(problem);
      }
    }
    this.options.onFrame(frame);
  }

  private joinRefused({reason}: Problem): void {
    if (reason === 'unauthorized') {
      this.options.onSignedOut();
    } else if (this.eventId && ['forbidden', 'not_found'].includes(reason)) {
      // The user's own room and their venues' rooms are still worth hearing.
      this.follow(null);
      this.options.onEventRefused();
    } else {
      this.retryLater();
    }
  }

  private beginGrace(): void {
    if (this.status === 'idle' || this.status === 'connected') {
      this.graceTimer = setTimeout(() => this.setStatus('lost'), GRACE_MS);
      this.setStatus('connecting');
    }
  }

  private setStatus(status: SocketStatus): void {
    this.status = status;
    this.options.onStatus(status);
  }
}
