import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** `Input` is what the fields hold, and `Output` is what the schema makes of it. */
export type Form<Input extends FieldValues, Output = Input> = UseFormReturn<Input, unknown, Output>;

/** Validates on submit, and from then on at every change. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): Form<Input, Output> {
  return useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
}
