import {foldText} from '@live-requests/domain/queue/songKey';
import {sql, type Expression, type SqlBool} from 'kysely';

const MAX_WORDS = 8;

/** True where a column written with `foldText` holds every typed word, in any order. */
export function holdsWords(
  folded: Expression<string>,
  typed: string,
): Expression<SqlBool> {
  const tests = foldText(typed)
    .split(/\s+/)
    .slice(0, MAX_WORDS)
    .map(
      word =>
        sql`${folded} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`,
    );
  return sql<SqlBool>`(${sql.join(tests, sql` and `)})`;
}
