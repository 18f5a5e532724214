import { useTranslation } from 'react-i18next';

import { BadgeButton } from '@/components/sky/BadgeButton';
import { formatAngle } from '@/helpers/format';
import { setAlignmentOffset, useSkyViewStore } from '@/stores/sky-view.store';
import { showToast } from '@/stores/toast.store';

/** Shows the alignment's offset, and resets it when pressed. */
export const OffsetBadge = () => {
  const { t } = useTranslation();
  const offset = useSkyViewStore((view) => view.alignmentOffset);
  if (!offset) return null;

  const resetOffset = () => {
    setAlignmentOffset(null);
    showToast({
      kind: 'info',
      message: t('sky.alignment.wasReset'),
      action: {
        label: t('common.undo'),
        onPress: () => setAlignmentOffset(offset),
      },
    });
  };

  return (
    <BadgeButton
      text={t('sky.alignment.offset', {
        azimuth: formatAngle(offset.azimuthDeg),
        altitude: formatAngle(offset.altitudeDeg),
      })}
      label={t('sky.alignment.reset')}
      icon="close"
      onPress={resetOffset}
    />
  );
};
