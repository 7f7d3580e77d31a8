import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

/** Screens stay mounted behind others, so only the focused one sets the status bar. */
export function FocusedStatusBar({ surface }: { surface: 'light' | 'navy' }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={surface === 'navy' ? 'light' : 'dark'} /> : null;
}
