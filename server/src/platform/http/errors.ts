import {statusOf} from '@live-requests/domain/reasons';
import {SECOND} from '@live-requests/domain/time';
import type {FastifyBaseLogger, FastifyReply, FastifyRequest} from 'fastify';
import {Refusal} from '../refusal';

/** The row that a write refers to was deleted under it, on either engine. */
const LOST_REFERENCE = ['SQLITE_CONSTRAINT_FOREIGNKEY', '23503'];

/** What to tell the caller about any error. Only the unexpected ones are logged. */
export function toRefusal(error: unknown, log: FastifyBaseLogger): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  const {statusCode = 500, code = ''} = error as {
    statusCode?: number;
    code?: string;
  };
  if (statusCode === 413) {
    return new Refusal('too_large');
  }
  if (statusCode < 500) {
    return new Refusal('malformed');
  }
  if (LOST_REFERENCE.includes(code)) {
    return new Refusal('stale');
  }
  log.error({err: error}, 'unexpected error');
  return new Refusal('internal');
}

export function sendError(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = toRefusal(error, request.log);
  if (refusal.detail.retryAfterMs !== undefined) {
    reply.header(
      'retry-after',
      Math.max(1, Math.ceil(refusal.detail.retryAfterMs / SECOND)),
    );
  }
  reply.code(statusOf(refusal.reason)).send(refusal.problem);
}
