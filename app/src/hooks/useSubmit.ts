import {
  get,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type {ApiError} from '../api/errors';
import {
  useSend,
  type Sending,
  type SendOptions,
  type SendState,
} from './useSend';

export interface Submit extends SendState {
  submit(): void;
  clearError(): void;
}

/** `useSend` for a form: it validates first, and puts the server's field errors beside their fields. */
export const useSubmit = <Values extends FieldValues, Result>(
  form: UseFormReturn<Values>,
  action: (values: Values, key: string) => Sending<Result>,
  {onSuccess, onError}: SendOptions<Values, Result> = {},
): Submit => {
  const showBesideFields = ({fields = {}}: ApiError): boolean => {
    const known = Object.entries(fields).filter(
      ([name]) => get(form.getValues(), name) !== undefined,
    );
    for (const [name, message] of known) {
      form.setError(name as Path<Values>, {message});
    }
    return known.length > 0 && known.length === Object.keys(fields).length;
  };

  const {send, ...state} = useSend(action, {
    onSuccess,
    onError: (error, values) =>
      onError?.(error, values) || showBesideFields(error),
  });
  return {...state, submit: () => form.handleSubmit(send)()};
};
