import { describeIssue, type Result } from '@arba/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import type { ApiFailure } from '@/core/api';
import { useTranslation } from '@/i18n';

interface ApiFormOptions<Input extends FieldValues, Output, Value> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  send: (values: NoInfer<Output>) => Promise<Result<Value, ApiFailure>>;
  onSuccess?: (value: Value, values: NoInfer<Output>) => void;
}

export interface ApiForm<Input extends FieldValues, Output = Input> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  submit: () => void;
  /** The inputs that show text which they could not turn into a value. Any one blocks `submit`. */
  invalidDraftIds: Set<string>;
}

/** Validates with a domain schema, and shows the server's refusal beside its field or the button. */
export function useApiForm<Input extends FieldValues, Output extends FieldValues, Value>({
  schema,
  defaultValues,
  send,
  onSuccess,
}: ApiFormOptions<Input, Output, Value>): ApiForm<Input, Output> {
  const { describeError } = useTranslation();
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => describeError(describeIssue(issue)) }),
  });
  const { isSubmitting } = form.formState;
  const [invalidDraftIds] = useState(() => new Set<string>());

  function showFailure(failure: ApiFailure): void {
    const fieldRefusals = Object.entries(failure.fields ?? {}).filter(
      ([name]) => name in defaultValues,
    );
    for (const [name, refusal] of fieldRefusals) {
      form.setError(name as Path<Input>, { message: describeError(refusal) });
    }
    if (fieldRefusals.length === 0) form.setError('root', { message: describeError(failure) });
  }

  async function sendValues(values: Output): Promise<void> {
    const result = await send(values);
    if (result.ok) onSuccess?.(result.value, values);
    else showFailure(result.error);
  }

  function submit(): void {
    if (!isSubmitting && invalidDraftIds.size === 0) void form.handleSubmit(sendValues)();
  }
  return { ...form, submit, invalidDraftIds };
}
