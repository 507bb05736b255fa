import Joi from 'joi';
import {isCalendarDate} from './time';
import {lengthOf} from './text';

/** A joi schema that remembers the type it yields, which joi cannot infer. */
export type Schema<T> = Joi.AnySchema & {readonly '~value': T};
export type Infer<S extends Schema<unknown>> = S['~value'];

export type Shape = Record<string, Schema<unknown>>;
type OptionalKeys<S extends Shape> = {
  [K in keyof S]: undefined extends Infer<S[K]> ? K : never;
}[keyof S];
type Flatten<T> = {[K in keyof T]: T[K]};
type InferShape<S extends Shape> = Flatten<
  {[K in Exclude<keyof S, OptionalKeys<S>>]: Infer<S[K]>} & {
    [K in OptionalKeys<S>]?: Infer<S[K]>;
  }
>;

/** The largest integer that both databases keep in an `integer` column. */
const MAX_INTEGER = 2 ** 31 - 1;
export const MAX_CENTS = 1_000_000_000;
export const ID_PATTERN = /^[\w-]{1,64}$/;

const VISIBLE = /[^\s\p{Cc}\p{Cf}\u115F\u1160\u2800\u3164\uFFA0]/u;
const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

/** Wording that reads well under a form field. Pass it to every `validate`. */
export const validation: Joi.ValidationOptions = {
  abortEarly: false,
  stripUnknown: {objects: true},
  errors: {wrap: {label: false, array: false}},
  messages: {
    'string.empty': '{#label} is required',
    'number.min': '{#label} must be at least {#limit}',
    'number.max': '{#label} must be at most {#limit}',
    'number.integer': '{#label} must be a whole number',
    'array.max': '{#label} can hold at most {#limit}',
    'array.min': '{#label} needs at least {#limit}',
    'array.unique': 'Each value can be listed only once',
  },
};

export const typed = <T>(schema: Joi.AnySchema): Schema<T> =>
  schema.required() as Schema<T>;

export const optional = <T>(schema: Schema<T>): Schema<T | undefined> =>
  schema.optional() as Schema<T | undefined>;

export const nullable = <T>(schema: Schema<T>): Schema<T | null> =>
  schema.allow(null) as Schema<T | null>;

export const withDefault = <T extends Joi.BasicType>(
  schema: Schema<T>,
  value: T,
): Schema<T> => schema.optional().default(value);

/** Adds a rule. `problem` answers with the message, or nothing when all is well. */
export const checked = <T>(
  schema: Schema<T>,
  problem: (value: T) => string | undefined | false,
): Schema<T> =>
  schema.custom((value: T, helpers) => {
    const message = problem(value);
    return message ? helpers.message({custom: '{#message}'}, {message}) : value;
  });

export const object = <S extends Shape>(shape: S): Schema<InferShape<S>> =>
  typed(Joi.object(shape));

/** The same fields, each optional: the body of a PATCH. */
export const partial = <S extends Shape>(
  shape: S,
): Schema<Partial<InferShape<S>>> =>
  typed(Joi.object(shape).fork(Object.keys(shape), field => field.optional()));

export const list = <T>(
  item: Schema<T>,
  {min = 0, max = MAX_INTEGER, unique = false} = {},
): Schema<T[]> => {
  const items = Joi.array().items(item.optional()).min(min).max(max);
  return typed(unique ? items.unique() : items);
};

export const oneOf = <const T extends readonly string[]>(
  values: T,
): Schema<T[number]> => typed(Joi.string().valid(...values));

/** Any string that the server sends. For what people type, see `text`. */
export const string = (): Schema<string> => typed(Joi.string().allow(''));

export const boolean = (): Schema<boolean> => typed(Joi.boolean());

export const id = (): Schema<string> =>
  typed(Joi.string().pattern(ID_PATTERN).message('{#label} is not an id'));

export const number = (min = -MAX_INTEGER, max = MAX_INTEGER): Schema<number> =>
  typed(Joi.number().min(min).max(max));

export const integer = (min = 0, max = MAX_INTEGER): Schema<number> =>
  typed(Joi.number().integer().min(min).max(max));

export const cents = (min = 0): Schema<number> => integer(min, MAX_CENTS);

const fitting = (label: string, max: number): Schema<string> =>
  checked(
    typed<string>(
      Joi.string().trim().label(label).description(`At most ${max} characters`),
    ),
    value =>
      (lengthOf(value) > max && `${label} can be at most ${max} characters`) ||
      (value.includes('\0') && `${label} has a character that can't be saved`),
  );

/** Typed text: trimmed, not blank, and measured in code points. */
export const text = (label: string, max: number): Schema<string> =>
  checked(
    fitting(label, max),
    value => !VISIBLE.test(value) && `${label} is required`,
  );

/** Typed text that may be left out, null or blank; all three give ''. */
export const optionalText = (label: string, max: number): Schema<string> =>
  withDefault(fitting(label, max).allow('').empty(null), '');

/** `YYYY-MM-DD`, and a day that exists. */
export const date = (label = 'Date'): Schema<string> =>
  checked(
    typed<string>(Joi.string().trim().label(label).description('YYYY-MM-DD')),
    value =>
      !isCalendarDate(value) && `${label} must be a real date, as YYYY-MM-DD`,
  );

/** ISO 8601 with its offset, since the server's own zone means nothing to a venue. */
export const instant = (label = 'Time'): Schema<string> =>
  checked(
    typed<string>(Joi.string().trim().label(label).description('ISO 8601')),
    value =>
      !(
        INSTANT.test(value) &&
        isCalendarDate(value.slice(0, 10)) &&
        Date.parse(value) >= 0
      ) &&
      `${label} must be a date and time with its zone, such as 2027-01-31T21:00:00Z`,
  );
