import { yupResolver } from '@hookform/resolvers/yup';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
} from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { ObjectSchema } from 'yup';
import { ApiError } from '../../api/errors';
import { describeError } from '../../hooks/error-message';

interface SubmitFormOptions<Values extends FieldValues> {
  schema: ObjectSchema<Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  onSubmit: (values: NoInfer<Values>) => Promise<void>;
}

export interface FormStatus {
  submitForm: () => void;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  /** A submit failure that belongs to no field. */
  formError: string | undefined;
}

/** A validated form that keeps its values when `onSubmit` fails and shows the failure. */
export function useSubmitForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: SubmitFormOptions<Values>) {
  // yup cannot infer its output type from a generic `Values`.
  const resolver = yupResolver(schema) as unknown as Resolver<Values>;
  const { control, formState, handleSubmit, setError, setFocus } = useForm<Values, unknown>({
    resolver,
    defaultValues,
  });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = formState;

  function showSubmitError(error: unknown) {
    const fieldErrors = Object.entries(
      (error instanceof ApiError && error.body.fields) || {},
    ).filter(([name]) => name in defaultValues);
    for (const [name, message] of fieldErrors) setError(name as Path<Values>, { message });
    if (fieldErrors.length === 0) setError('root', { message: describeError(error) });
  }

  function submitForm() {
    if (!isSubmitting) void handleSubmit((values) => onSubmit(values).catch(showSubmitError))();
  }

  /** The input props with which the keyboard's return key moves on to the field `name`. */
  function getNextFieldProps(name: Path<Values>): TextInputProps {
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(name),
    };
  }

  const status: FormStatus = {
    submitForm,
    isSubmitting,
    hasUnsavedChanges: isDirty && !isSubmitting && !isSubmitSuccessful,
    formError: errors.root?.message,
  };
  return { control, getNextFieldProps, ...status };
}
