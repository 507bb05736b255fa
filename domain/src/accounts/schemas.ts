import Joi from 'joi';
import {
  boolean,
  checked,
  date,
  id,
  instant,
  object,
  oneOf,
  string,
  text,
  typed,
  type Infer,
  type Schema,
} from '../schema';
import {lengthOf} from '../text';

const EMAIL = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

// joi's own rule refuses non-ASCII mail domains in the build that phones get.
export const email = checked(
  text('E-mail', 254).custom((value: string) => value.toLowerCase()),
  value =>
    !EMAIL.test(value) && 'Enter an e-mail address such as name@example.com',
);

export const displayName = text('Display name', 30);

export const knownPassword = (label = 'Password'): Schema<string> =>
  typed(Joi.string().max(1024).label(label));

export const newPassword = (label = 'Password'): Schema<string> =>
  checked(knownPassword(label), value => {
    const length = lengthOf(value);
    return (
      (length < 8 || length > 128) && `${label} must be 8 to 128 characters`
    );
  });

export const signUpInput = object({
  email,
  password: newPassword(),
  displayName,
  birthDate: date('Date of birth'),
});
export type SignUpInput = Infer<typeof signUpInput>;

export const signInInput = object({email, password: knownPassword()});
export type SignInInput = Infer<typeof signInInput>;

export const userRecord = object({
  id: id(),
  displayName: string(),
  /** Empty for a paired TV. */
  email: string(),
  platformRole: oneOf(['patron', 'moderator']),
  suspended: boolean(),
  createdAt: instant(),
});
export type User = Infer<typeof userRecord>;

export const sessionAnswer = object({token: string(), user: userRecord});
export type SessionAnswer = Infer<typeof sessionAnswer>;
