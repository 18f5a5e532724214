import { View } from 'react-native';

import { AppText } from '@/components/AppText';

import type { EventText } from '../glance/event-text';
import { EventIcon } from './EventIcon';
import { FittedText } from './FittedText';

/** "7:42–8:39 PM" is the longest value that fits at title size. */
const MAX_TITLE_LENGTH = 12;
/** "10:42 PM–12:39 AM". Only a list of two ranges is longer. */
const MAX_LINE_LENGTH = 17;

export const EventStat = ({ kind, label, value, detail }: EventText) => (
  <View
    accessible
    aria-label={[label, value, detail].join(', ')}
    className="self-stretch"
  >
    <View className="flex-row items-center justify-center gap-1">
      <EventIcon kind={kind} size={16} />
      <AppText variant="captionStrong" color="secondary">
        {label}
      </AppText>
    </View>
    <View className="min-h-7 justify-center">
      <FittedText
        variant={value.length > MAX_TITLE_LENGTH ? 'subheading' : 'title'}
        numberOfLines={value.length > MAX_LINE_LENGTH ? 2 : 1}
      >
        {value}
      </FittedText>
    </View>
    <FittedText variant="caption" color="muted">
      {detail}
    </FittedText>
  </View>
);
