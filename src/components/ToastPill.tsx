import { View } from 'react-native';

import type { Toast } from '@/types/toast';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const ICONS = {
  success: { name: 'check-circle', color: 'accent' },
  info: { name: 'information', color: 'muted' },
  error: { name: 'alert-circle', color: 'error' },
} as const;

interface ToastPillProps {
  toast: Toast;
  onDismiss: () => void;
}

export const ToastPill = ({
  toast: { kind, message, action },
  onDismiss,
}: ToastPillProps) => (
  <View
    pointerEvents={action ? 'auto' : 'none'}
    className="min-h-12 max-w-full flex-row items-center gap-2.5 self-center rounded-3xl border border-selected bg-raised px-4"
  >
    <Icon {...ICONS[kind]} size={20} />
    <AppText variant="label" color="secondary" className="shrink py-2">
      {message}
    </AppText>
    {action && (
      <Button
        variant="link"
        label={action.label}
        onPress={() => {
          onDismiss();
          action.onPress();
        }}
      />
    )}
  </View>
);
