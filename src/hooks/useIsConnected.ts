import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from './useServices';

const CONNECTION_KEY = ['isConnected'];

/** Whether any network interface is up; undefined until the phone has answered. */
export function useIsConnected(): boolean | undefined {
  const { network } = useServices().platform;
  const queryClient = useQueryClient();
  useEffect(
    () => network.subscribe((isConnected) => queryClient.setQueryData(CONNECTION_KEY, isConnected)),
    [network, queryClient],
  );
  return useQuery({ queryKey: CONNECTION_KEY, queryFn: () => network.isConnected() }).data;
}
