import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastPill } from '@/components/ToastPill';
import { useStorageProblemsStore } from '@/stores/storage-problems.store';
import { hideToast, useToastStore } from '@/stores/toast.store';

import { StorageProblemBanner } from './StorageProblemBanner';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 8000;
const TAB_BAR_CLEARANCE = 88;

/** Storage problems and the current toast, above every screen. */
export const NotificationOverlay = () => {
  const insets = useSafeAreaInsets();
  const problems = useStorageProblemsStore((state) => state.problems);
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      pointerEvents="box-none"
      className="absolute w-full max-w-[560px] gap-2.5 self-center px-4"
      style={{ bottom: insets.bottom + TAB_BAR_CLEARANCE }}
    >
      {problems.map((problem) => (
        <StorageProblemBanner key={problem.storeName} problem={problem} />
      ))}
      {toast && <ToastPill toast={toast} onDismiss={hideToast} />}
    </View>
  );
};
