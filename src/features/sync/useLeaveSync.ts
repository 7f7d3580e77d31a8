import { StackActions, useNavigation } from '@react-navigation/native';

import type { SyncRequest } from '../../domain/syncProgress';

/** A sync of one clip returns to the screen that asked for it; any other goes to Rides. */
export function useLeaveSync({ clipId }: SyncRequest): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch(
      clipId === undefined ? StackActions.popTo('Tabs', { screen: 'Rides' }) : StackActions.pop(),
    );
}
