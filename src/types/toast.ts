export interface Toast {
  kind: 'success' | 'info' | 'error';
  message: string;
  action?: { label: string; onPress: () => void };
}
