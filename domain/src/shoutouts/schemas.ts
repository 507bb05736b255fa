import {id, object, type Infer} from '../schema';

export const record = object({id: id()});
export type Shoutout = Infer<typeof record>;
