import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

export interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  onHidden?: () => void;
}

/** Asks before a destructive action. */
export const ConfirmSheet = ({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  onHidden,
}: ConfirmSheetProps) => {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onCancel} onHidden={onHidden}>
      <AppText color="secondary">{message}</AppText>
      <View className="mt-2 flex-row gap-2.5">
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onCancel}
          className="flex-1"
        />
        <Button
          variant="destructive"
          label={confirmLabel}
          onPress={onConfirm}
          className="flex-1"
        />
      </View>
    </Sheet>
  );
};
