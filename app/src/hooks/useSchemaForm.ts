import {joiResolver} from '@hookform/resolvers/joi';
import {validation, type Schema} from '@live-requests/domain/schema';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

/** A form checked by the schema that the server uses. Submitting gives the schema's cleaned values. */
export const useSchemaForm = <Values extends FieldValues>(
  schema: Schema<Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values> =>
  useForm<Values>({resolver: joiResolver(schema, validation), defaultValues});
