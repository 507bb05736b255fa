import {boolean, object, oneOf, string, type Infer} from './schema';

export const serverInfo = object({
  /** What join links and QR codes start with. */
  linkBase: string(),
  billing: oneOf(['local', 'off']),
  /** A LAN run or the demo: open to others, yet behaving as a private server. */
  trial: boolean(),
});
export type ServerInfo = Infer<typeof serverInfo>;
