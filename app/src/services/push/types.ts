export type PushMessage = {
  /** A later message with the same id replaces the earlier one. */
  id?: string;
  title: string;
  body: string;
};

export type Push = {
  /** Asks for permission, and resolves to whether notifications may show. */
  register(): Promise<boolean>;
  /** Hears every message, permitted or not. Returns its own removal. */
  onMessage(handler: (message: PushMessage) => void): () => void;
};

export type LocalPush = Push & {
  fire(message: PushMessage): Promise<void>;
};
