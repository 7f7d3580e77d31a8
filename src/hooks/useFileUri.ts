import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from './useServices';

/** Resolves a stored path to the URI that a video or image view loads. */
export function useFileUri(path: string): UseQueryResult<string> {
  const { files } = useServices().platform;
  return useQuery({ queryKey: ['fileUri', { path }], queryFn: () => files.getUri(path) });
}
