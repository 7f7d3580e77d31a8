import { LeewayError, type ErrorKind } from '../lib/errors';

/** The `code` with which a native module rejected, if it has one. */
export function getNativeErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

/** Runs `operation` and turns any untyped failure into a LeewayError of `kind`. */
export async function runWithErrorKind<Result>(
  kind: ErrorKind,
  message: string,
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    throw cause instanceof LeewayError ? cause : new LeewayError(kind, message, { cause });
  }
}
