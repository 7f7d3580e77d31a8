import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

export type MutationWithProgress<Variable> = UseMutationResult<void, Error, Variable> & {
  /** A store, so that progress renders only the component that shows it. */
  progress: StoreApi<{ fraction: number }>;
};

export function useMutationWithProgress<Variable>(
  run: (variable: Variable, onProgress: (fraction: number) => void) => Promise<void>,
): MutationWithProgress<Variable> {
  const [progress] = useState(() => createStore(() => ({ fraction: 0 })));
  const mutation = useMutation({
    onMutate: () => progress.setState({ fraction: 0 }),
    mutationFn: (variable: Variable) =>
      run(variable, (fraction) => progress.setState({ fraction })),
  });
  return { ...mutation, progress };
}
