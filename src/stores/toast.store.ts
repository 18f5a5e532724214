import { create } from 'zustand';

import type { Toast } from '@/types/toast';

export const useToastStore = create<{ toast: Toast | null }>(() => ({
  toast: null,
}));

export const showToast = (toast: Toast): void =>
  useToastStore.setState({ toast });

export const hideToast = (): void => useToastStore.setState({ toast: null });
