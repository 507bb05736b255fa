import {boolean, object} from '@live-requests/domain/schema';
import {serverInfo} from '@live-requests/domain/serverInfo';
import {sql} from 'kysely';
import type {Feature} from '../feature';
import {anyone, route} from './route';

export const status: Feature = {
  routes: [
    route({
      method: 'GET',
      url: '/health',
      summary: 'Answers once the server and its database are ready',
      allow: anyone,
      answer: object({ready: boolean()}),
      handle: async ({db}) => {
        await sql`select 1`.execute(db);
        return {ready: true};
      },
    }),
    route({
      method: 'GET',
      url: '/server',
      summary: 'What the app needs to know of this server',
      allow: anyone,
      answer: serverInfo,
      handle: async ({exposure}) => {
        const {linkBase, billing, trial} = exposure();
        return {linkBase, billing, trial};
      },
    }),
  ],
};
