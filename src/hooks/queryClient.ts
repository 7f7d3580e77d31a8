import { MutationCache, QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    /** `hasInlineError` turns off the error toast of a mutation whose screen shows the error. */
    mutationMeta: { hasInlineError?: boolean };
  }
}

/** Queries read local data, which stays fresh until a service reports a change. */
export function createQueryClient(showError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.hasInlineError) {
          showError(error);
        }
      },
    }),
  });
}
