import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import type { SightingTarget } from '@/helpers/sky/alignment';
import { useBackButton } from '@/hooks/useBackButton';
import {
  alignCameraTo,
  setAlignmentOffset,
  useSkyViewStore,
} from '@/stores/sky-view.store';
import { showToast } from '@/stores/toast.store';

interface AlignmentActionsProps {
  target: SightingTarget | undefined;
  nextTargetName: string | undefined;
  onTargetChange: (name: string) => void;
  onClose: () => void;
}

export const AlignmentActions = ({
  target,
  nextTargetName,
  onTargetChange,
  onClose,
}: AlignmentActionsProps) => {
  const { t } = useTranslation();
  const [initialOffset] = useState(
    () => useSkyViewStore.getState().alignmentOffset,
  );
  const [missedTargetName, setMissedTargetName] = useState<string | null>(null);

  const cancelAlignment = () => {
    setAlignmentOffset(initialOffset);
    onClose();
  };
  useBackButton(cancelAlignment);

  const confirmSighting = (sightedTarget: SightingTarget) => {
    if (!alignCameraTo(sightedTarget)) {
      setMissedTargetName(sightedTarget.name);
      return;
    }
    showToast({ kind: 'success', message: t('sky.alignment.aligned') });
    onClose();
  };

  return (
    <View className="w-full max-w-[560px] gap-2 self-center">
      {missedTargetName === target?.name && (
        <Banner
          icon="crosshairs-question"
          message={t('sky.alignment.wrongTarget')}
        />
      )}
      <View className="flex-row gap-2">
        <IconButton
          variant="translucent"
          icon="close"
          label={t('common.cancel')}
          onPress={cancelAlignment}
        />
        {nextTargetName !== undefined && (
          <Button
            variant="secondary"
            label={t('sky.alignment.next', { name: nextTargetName })}
            onPress={() => onTargetChange(nextTargetName)}
            className="shrink grow"
          />
        )}
        {target && target.kind !== 'sun' ? (
          <Button
            label={t('sky.alignment.confirm')}
            onPress={() => confirmSighting(target)}
            className="grow"
          />
        ) : (
          <Button
            label={t('sky.alignment.done')}
            onPress={onClose}
            className="grow"
          />
        )}
      </View>
    </View>
  );
};
