import { z } from 'zod';

/** Input from a request, a file or the environment breaks a rule. */
export class InvalidInputError extends Error {
  /** The path of the value, such as `body[3].closeCount`. */
  readonly field: string;

  constructor(field: string, reason: string) {
    super(`${field}: ${reason}`);
    this.name = 'InvalidInputError';
    this.field = field;
  }
}

/** Describes the first issue of `error`. `inputName` is the root of the field's path. */
export function createInvalidInputError(error: z.ZodError, inputName: string): InvalidInputError {
  const [issue] = error.issues;
  const path = [inputName, ...(issue?.path ?? [])];
  if (issue?.code === 'unrecognized_keys') {
    const field = z.core.toDotPath([...path, ...issue.keys.slice(0, 1)]);
    return new InvalidInputError(field, 'is not a known field');
  }
  return new InvalidInputError(z.core.toDotPath(path), issue?.message ?? 'is invalid');
}

export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  inputName: string,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createInvalidInputError(result.error, inputName);
  }
  return result.data;
}
