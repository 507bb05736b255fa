import type {Services} from '../platform/services';
import type {Settings} from '../platform/settings';

export interface CommandContext {
  settings: Settings;
  /** Opens the database, which may be in use by a running server. */
  open(): Promise<Services>;
}

export interface Command {
  /** Its words, then its one value in capitals: `moderator add EMAIL`. */
  usage: string;
  summary: string;
  /** Resolves to the line to print. */
  run(context: CommandContext, value: string): Promise<string>;
}
