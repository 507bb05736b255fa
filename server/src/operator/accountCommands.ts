import {tellAccountChanged} from '../platform/live/tell';
import {found} from '../platform/refusal';
import type {Command} from './command';

export const accountCommands: Command[] = [
  {
    usage: 'venue approve ID',
    summary: 'Makes a venue a partner, so that it is listed and can sell',
    run: async ({open}, id) =>
      (await open()).write(async tx => {
        const venue = await tx.db
          .updateTable('venues')
          .set({partner: 1})
          .where('id', '=', id)
          .returning('name')
          .executeTakeFirst();
        return `${found(venue, `No venue has the id ${id}.`).name} is now a partner.`;
      }),
  },
  {
    usage: 'moderator add EMAIL',
    summary: 'Makes an existing account a moderator',
    run: async ({open}, email) =>
      (await open()).write(async tx => {
        const user = await tx.db
          .updateTable('users')
          .set({platformRole: 'moderator'})
          .where('email', '=', email.trim().toLowerCase())
          .returningAll()
          .executeTakeFirst();
        const {id, displayName} = found(
          user,
          `No account has the address ${email}.`,
        );
        tellAccountChanged(tx, id);
        return `${displayName} is now a moderator.`;
      }),
  },
];
