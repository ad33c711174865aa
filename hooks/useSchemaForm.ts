import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type * as z from 'zod/mini';

/** A form whose fields hold what is typed, and whose submit gives the schema's output. */
export const useSchemaForm = <Typed extends FieldValues, Parsed>(
  schema: z.ZodMiniType<Parsed, Typed>,
  initial: NoInfer<Typed>,
) =>
  useForm<Typed, unknown, Parsed>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
  });
