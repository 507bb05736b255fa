import {
  messageOf,
  type Problem,
  type Reason,
} from '@live-requests/domain/reasons';

/** An expected "no". Thrown inside a write, it also undoes that write. */
export class Refusal extends Error {
  constructor(
    readonly reason: Reason,
    message: string = messageOf(reason),
    readonly detail: {
      fields?: Record<string, string>;
      retryAfterMs?: number;
    } = {},
  ) {
    super(message);
  }

  get problem(): Problem {
    return {
      reason: this.reason,
      message: this.message,
      fields: this.detail.fields,
    };
  }
}

/** A refusal that a form shows beside one field. */
export const fieldRefusal = (
  field: string,
  message: string,
  reason: Reason = 'invalid',
): Refusal => new Refusal(reason, message, {fields: {[field]: message}});

export function found<T>(row: T | undefined, message?: string): T {
  if (row === undefined) {
    throw new Refusal('not_found', message);
  }
  return row;
}
