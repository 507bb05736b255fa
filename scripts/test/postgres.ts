// Runs the server tests on a PostgreSQL that lives only as long as they do.
import {startPostgres} from '../../harness/postgres';
import {attempt} from '../lib/processes';

const postgres = await startPostgres({durable: false});
try {
  const {ok} = await attempt(
    process.execPath,
    [
      'scripts/run.js',
      'scripts/test/main.ts',
      'server',
      ...process.argv.slice(2),
    ],
    {env: {TEST_DATABASE_URL: postgres.url}, stdio: 'inherit'},
  );
  process.exitCode = ok ? 0 : 1;
} finally {
  await postgres.dispose();
}
