import type { SkyEvent } from '@/helpers/calendar/sky-events';
import type { ColorToken } from '@/theme/palette';

import { Icon, type IconName } from '../Icon';

interface IconStyle {
  name: IconName;
  color: ColorToken;
}

const getIconStyle = (event: SkyEvent): IconStyle => {
  switch (event.type) {
    case 'moon':
      return {
        name: event.phase === 'new' ? 'circle-outline' : 'circle',
        color: 'moon',
      };
    case 'meteors':
      return { name: 'star-shooting', color: 'secondary' };
    case 'eclipse':
      return event.body === 'sun'
        ? { name: 'brightness-4', color: 'sun' }
        : { name: 'circle-opacity', color: 'core' };
  }
};

interface EventIconProps {
  event: SkyEvent;
  size: number;
}

export const EventIcon = ({ event, size }: EventIconProps) => (
  <Icon {...getIconStyle(event)} size={size} />
);
