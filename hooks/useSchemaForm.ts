import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type * as z from '@/types/zod';

/** A form whose fields hold what is typed, and whose submit gives the schema's output. */
export const useSchemaForm = <Typed extends FieldValues, Parsed>(
  schema: z.ZodMiniType<Parsed, Typed>,
  initial: NoInfer<Typed>,
) =>
  useForm<Typed, unknown, Parsed>({
    resolver: standardSchemaResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
  });
