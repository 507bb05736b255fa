import {setImmediate as nextTurn} from 'node:timers/promises';
import type {Database, Statement} from 'better-sqlite3';

/** A group closes after this long, so that sockets are served between groups. */
const GROUP_MS = 8;

interface Job {
  /** Resolves to the step that tells the caller, taken once the group is on disk. */
  run(): Promise<() => void>;
  reject(error: unknown): void;
}

type Command = 'begin' | 'commit' | 'rollback' | 'mark' | 'keep' | 'undo';

/**
 * Runs SQLite transactions one after another, each under a savepoint, and lets those
 * that arrive together share one fsync. A slow disk then costs once per group.
 */
export class GroupCommit {
  private readonly waiting: Job[] = [];
  private readonly commands: Record<Command, Statement>;
  private draining: Promise<void> | undefined;

  constructor(private readonly handle: Database) {
    this.commands = {
      begin: handle.prepare('begin immediate'),
      commit: handle.prepare('commit'),
      rollback: handle.prepare('rollback'),
      mark: handle.prepare('savepoint job'),
      keep: handle.prepare('release job'),
      undo: handle.prepare('rollback to job'),
    };
  }

  run<T>(work: () => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      this.waiting.push({
        run: () => work().then(result => () => resolve(result)),
        reject,
      });
      this.draining ??= this.drain();
    });
  }

  async drained(): Promise<void> {
    await this.draining;
  }

  private async drain(): Promise<void> {
    while (this.waiting.length > 0) {
      await nextTurn();
      await this.commitGroup();
    }
    this.draining = undefined;
  }

  private async commitGroup(): Promise<void> {
    const closesAt = performance.now() + GROUP_MS;
    const group: Job[] = [];
    const answers: (() => void)[] = [];
    try {
      for (let job; (job = this.waiting.shift());) {
        if (group.push(job) === 1) {
          this.commands.begin.run();
        }
        answers.push(await this.runUnderSavepoint(job));
        if (performance.now() > closesAt) {
          break;
        }
      }
      this.commands.commit.run();
      answers.forEach(answer => answer());
    } catch (error) {
      if (this.handle.inTransaction) {
        this.commands.rollback.run();
      }
      group.forEach(job => job.reject(error));
    }
  }

  private async runUnderSavepoint(job: Job): Promise<() => void> {
    this.commands.mark.run();
    const answer = await job.run().catch((error: unknown) => {
      // A full disk rolls back the whole transaction, and with it the group.
      if (!this.handle.inTransaction) {
        throw error;
      }
      this.commands.undo.run();
      return () => job.reject(error);
    });
    this.commands.keep.run();
    return answer;
  }
}
