import { createContext, use, useEffect, useId, type ReactNode } from 'react';
import {
  useController,
  useFormState,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';
import { Banner, Button, Column, type ButtonProps } from '@/components/ui';
import type { ApiForm } from '@/hooks/useApiForm';
import { useScreenReaderAlert } from '@/hooks/useScreenReaderAlert';

const InvalidDraftContext = createContext<Set<string> | null>(null);

/** While `isInvalid`, keeps the surrounding form from submitting the input's last valid value. */
export function useReportInvalidDraft(isInvalid: boolean): void {
  const invalidDraftIds = use(InvalidDraftContext);
  const inputId = useId();
  useEffect(() => {
    if (isInvalid) invalidDraftIds?.add(inputId);
    return () => void invalidDraftIds?.delete(inputId);
  }, [invalidDraftIds, inputId, isInvalid]);
}

interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  /** Lets the form focus the first invalid text field. */
  ref: RefCallBack;
}

interface FormFieldProps<Input extends FieldValues, Output, Name extends FieldPath<Input>> {
  form: ApiForm<Input, Output>;
  name: Name;
  children: (binding: FieldBinding<FieldPathValue<Input, Name>>) => ReactNode;
}

/** Connects one input to a form: spread the binding onto the input. */
export function FormField<Input extends FieldValues, Output, Name extends FieldPath<Input>>({
  form,
  name,
  children,
}: FormFieldProps<Input, Output, Name>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, ref } = field;
  return (
    <InvalidDraftContext value={form.invalidDraftIds}>
      {children({ value, onChange, ref, error: fieldState.error?.message })}
    </InvalidDraftContext>
  );
}

interface SubmitButtonProps<Input extends FieldValues, Output> extends Omit<
  ButtonProps,
  'onPress'
> {
  form: ApiForm<Input, Output>;
}

/** Submits the form, and shows above itself a failure that belongs to no field. */
export function SubmitButton<Input extends FieldValues, Output>({
  form,
  ...button
}: SubmitButtonProps<Input, Output>): ReactNode {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  useScreenReaderAlert(errors.root?.message);
  return (
    <Column>
      {errors.root?.message ? <Banner tone="danger" message={errors.root.message} /> : null}
      <Button {...button} isBusy={isSubmitting} onPress={form.submit} />
    </Column>
  );
}
