import {validation, type Schema} from '@live-requests/domain/schema';
import {Refusal} from '../refusal';

export function validate<T>(schema: Schema<T>, input: unknown): T {
  const {error, value} = schema.validate(input, validation);
  if (!error) {
    return value as T;
  }
  const fields: Record<string, string> = {};
  for (const {path, message} of error.details) {
    fields[path.join('.') || 'body'] ??= message;
  }
  throw new Refusal('invalid', error.details[0]?.message, {fields});
}
