import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Whether any network interface is up; undefined until the phone has answered. */
export function useIsConnected(): boolean | undefined {
  const { network } = useServices().platform;
  const [isConnected, setIsConnected] = useState<boolean>();
  useEffect(() => {
    void network.isConnected().then((initial) => setIsConnected((current) => current ?? initial));
    return network.subscribe(setIsConnected);
  }, [network]);
  return isConnected;
}
