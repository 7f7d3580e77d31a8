import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useToast } from 'react-native-toast-notifications';

import { describeError } from '../i18n/describeError';

const DURATIONS_MS = { success: 3000, danger: 6000 };

export interface Toasts {
  showSuccess(message: string): void;
  showError(error: unknown): void;
}

export function useToasts(): Toasts {
  const { i18n } = useTranslation();
  const toast = useToast();
  return useMemo(() => {
    function showToast(message: string, type: keyof typeof DURATIONS_MS): void {
      toast.hideAll();
      toast.show(message, { type, duration: DURATIONS_MS[type] });
      AccessibilityInfo.announceForAccessibility(message);
    }
    return {
      showSuccess: (message) => showToast(message, 'success'),
      showError(error) {
        const { title, message } = describeError(error, i18n.t);
        showToast(`${title}. ${message}`, 'danger');
      },
    };
  }, [i18n, toast]);
}
