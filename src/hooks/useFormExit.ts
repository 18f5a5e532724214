import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/actions/navigation';
import type { ConfirmSheetProps } from '@/components/ConfirmSheet';

interface Exit {
  navigate: () => void;
  /** iOS must not remove a screen while its sheet is still `closing`. */
  stage: 'asking' | 'closing' | 'confirmed';
}

/**
 * Asks before the user leaves a form with unsaved changes. Render a
 * `ConfirmSheet` with `discardSheetProps`, and call `exitForm` after saving.
 */
export const useFormExit = (hasUnsavedChanges: boolean) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [exit, setExit] = useState<Exit | null>(null);

  usePreventRemove(
    hasUnsavedChanges && exit?.stage !== 'confirmed',
    ({ data }) =>
      setExit({
        navigate: () => navigation.dispatch(data.action),
        stage: 'asking',
      }),
  );

  useEffect(() => {
    if (exit?.stage === 'confirmed') exit.navigate();
  }, [exit]);

  const advanceStage = (from: Exit['stage'], to: Exit['stage']) =>
    setExit((current) =>
      current?.stage === from ? { ...current, stage: to } : current,
    );

  const discardSheetProps: ConfirmSheetProps = {
    isOpen: exit?.stage === 'asking',
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    onConfirm: () => advanceStage('asking', 'closing'),
    onHidden: () => advanceStage('closing', 'confirmed'),
    onCancel: () => setExit(null),
  };
  const exitForm = (navigate: () => void = navigateBack) =>
    setExit({ navigate, stage: 'confirmed' });

  return { discardSheetProps, exitForm };
};
