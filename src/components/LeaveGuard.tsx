import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from './ui';

interface LeaveGuardProps {
  isActive: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** Asks before the back button or the back swipe closes the screen. */
export function LeaveGuard({ isActive, ...sheetTexts }: LeaveGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isActive, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    <ConfirmationSheet
      {...sheetTexts}
      isOpen={blockedAction !== null}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
