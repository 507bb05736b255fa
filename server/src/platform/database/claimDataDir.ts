import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import Database from 'better-sqlite3';

/**
 * Keeps a second server out, whose guests would miss this one's updates. The lock is
 * the operating system's, so a crash leaves none behind.
 */
export function claimDataDir(dataDir: string): {close(): void} {
  mkdirSync(dataDir, {recursive: true, mode: 0o700});
  const lock = new Database(join(dataDir, 'server.lock'), {timeout: 0});
  try {
    return lock.exec('begin exclusive');
  } catch (error) {
    if (error instanceof Database.SqliteError && error.code === 'SQLITE_BUSY') {
      throw new Error(
        `Another server is using ${dataDir}. Stop it, or set another DATA_DIR.`,
        {cause: error},
      );
    }
    throw error;
  }
}
