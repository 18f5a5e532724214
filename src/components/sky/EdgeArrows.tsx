import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { EDGE_ARROW_SIZE, type EdgeArrow } from '@/helpers/sky/edge-arrows';
import type { Vector } from '@/helpers/vector';
import type { ColorToken } from '@/theme/palette';

import { Icon, type IconName } from '../Icon';

export interface ArrowTarget {
  name: string;
  direction: Vector;
  icon: IconName;
  color: ColorToken;
}

interface EdgeArrowsProps {
  arrows: (EdgeArrow & { target: ArrowTarget })[];
  /** Makes the arrows buttons. */
  onSelect?: (direction: Vector) => void;
}

export const EdgeArrows = ({ arrows, onSelect }: EdgeArrowsProps) => {
  const { t } = useTranslation();

  return arrows.map(
    ({ target: { name, direction, icon, color }, x, y, angleDeg }) => (
      <Pressable
        key={name}
        role={onSelect ? 'button' : 'img'}
        aria-label={t(onSelect ? 'sky.showBody' : 'sky.outOfView', { name })}
        onPress={() => onSelect?.(direction)}
        className="absolute size-11 items-center justify-center active:opacity-70"
        style={{ left: x - EDGE_ARROW_SIZE / 2, top: y - EDGE_ARROW_SIZE / 2 }}
      >
        <View className="size-8 items-center justify-center rounded-full border border-selected bg-translucent">
          <Icon name={icon} size={18} color={color} />
        </View>
        <View
          className="absolute"
          style={{
            transform: [{ rotate: `${angleDeg}deg` }, { translateX: 21 }],
          }}
        >
          <Icon name="menu-right" size={26} color={color} />
        </View>
      </Pressable>
    ),
  );
};
