import type {AppFrame, ServerFrame} from '@live-requests/domain/live/frames';

/** Silence for this long earns a ping, and silence after the ping ends the connection. */
const QUIET_MS = 15_000;
const ANSWER_MS = 10_000;

interface Handlers {
  onOpen(): void;
  onFrame(frame: ServerFrame): void;
  /** Called once at most, and never after `close`. */
  onLost(closeCode?: number): void;
}

const readFrame = (text: unknown): ServerFrame | null => {
  try {
    return JSON.parse(String(text)) as ServerFrame | null;
  } catch {
    return null;
  }
};

/** One WebSocket with a heartbeat. A browser hides protocol pings, so these are frames. */
export class Connection {
  private readonly socket: WebSocket;
  private timer?: ReturnType<typeof setTimeout>;
  private isOpen = false;

  constructor(
    url: string,
    private readonly handlers: Handlers,
  ) {
    this.socket = new WebSocket(url);
    this.socket.onopen = () => {
      this.isOpen = true;
      handlers.onOpen();
    };
    this.socket.onmessage = ({data}) => {
      this.after(QUIET_MS, () => this.probe());
      const frame = readFrame(data);
      if (frame) {
        handlers.onFrame(frame);
      }
    };
    this.socket.onclose = ({code}) => this.lose(code);
    this.socket.onerror = () => undefined;
    this.after(ANSWER_MS, () => this.lose());
  }

  send(frame: AppFrame): void {
    if (this.isOpen) {
      this.socket.send(JSON.stringify(frame));
    }
  }

  /** Asks for a sign of life, and gives up on the connection without one. */
  probe(answerMs = ANSWER_MS): void {
    this.after(answerMs, () => this.lose());
    this.send({type: 'ping', data: {}});
  }

  close(): void {
    clearTimeout(this.timer);
    this.isOpen = false;
    // A replaced socket can still fire, long after its successor has joined.
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
  }

  private lose(closeCode?: number): void {
    this.close();
    this.handlers.onLost(closeCode);
  }

  private after(ms: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, ms);
  }
}
