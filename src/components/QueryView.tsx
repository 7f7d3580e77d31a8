import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorPanel } from './ErrorPanel';
import { SkeletonCards } from './ui';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading and error states, and `children` once it has data. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonCards />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.isPending) {
    return skeleton;
  }
  if (query.isError) {
    return <ErrorPanel error={query.error} onRetry={query.refetch} />;
  }
  return children(query.data);
}
