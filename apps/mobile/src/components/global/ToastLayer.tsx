import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastOutlet } from '@/components/common';
import { dismissToast, useToast } from '@/store/toast';

const SHOWN_MS = 4500;

/** Announces and times each toast, and shows it unless a sheet is open to do so. */
export function ToastLayer(): ReactElement {
  const toast = useToast((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return <ToastOutlet />;
}
