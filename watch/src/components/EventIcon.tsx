import { Icon, type IconName } from '@/components/Icon';
import type { ColorToken } from '@/theme/palette';

import type { EventKind } from '../glance/event-text';

const EVENT_ICONS: Record<EventKind, { name: IconName; color: ColorToken }> = {
  sunrise: { name: 'weather-sunset-up', color: 'sun' },
  sunset: { name: 'weather-sunset-down', color: 'sun' },
  golden: { name: 'weather-sunset', color: 'golden' },
  blue: { name: 'weather-sunset', color: 'blue' },
  core: { name: 'star-four-points', color: 'core' },
};

interface EventIconProps {
  kind: EventKind;
  size: number;
}

export const EventIcon = ({ kind, size }: EventIconProps) => (
  <Icon {...EVENT_ICONS[kind]} size={size} />
);
