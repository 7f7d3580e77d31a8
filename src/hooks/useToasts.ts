import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useToast } from 'react-native-toast-notifications';

import { describeError } from '../i18n/describeError';

/** An error stays longer, and at the top, where it hides no button of an open sheet. */
const TOAST_OPTIONS = {
  success: { duration: 3000, placement: 'bottom' },
  danger: { duration: 6000, placement: 'top' },
} as const;

export interface Toasts {
  showSuccess(message: string): void;
  showError(error: unknown): void;
  hideToasts(): void;
}

export function useToasts(): Toasts {
  const { i18n } = useTranslation();
  const toast = useToast();
  return useMemo(() => {
    function showToast(message: string, type: keyof typeof TOAST_OPTIONS): void {
      if (!toast.isOpen(message)) {
        toast.show(message, { id: message, type, ...TOAST_OPTIONS[type] });
      }
      AccessibilityInfo.announceForAccessibility(message);
    }
    return {
      showSuccess: (message) => showToast(message, 'success'),
      hideToasts: () => toast.hideAll(),
      showError(error) {
        const { title, message } = describeError(error, i18n.t);
        showToast(`${title}. ${message}`, 'danger');
      },
    };
  }, [i18n, toast]);
}
