import { View } from 'react-native';

import type { EventText } from '../glance/event-text';
import { EventIcon } from './EventIcon';
import { FaceText } from './FaceText';

/** `formatDuration` joins a number and its unit with a no-break space. */
const splitQuantities = (duration: string): string[][] =>
  duration.split(' ').map((quantity) => quantity.split('\u00a0'));

/** Shows the duration in `value` with large numbers and small units. */
export const Countdown = ({ kind, label, value, detail }: EventText) => (
  <View
    accessible
    aria-label={[label, value, detail].join(', ')}
    className="items-center"
  >
    <View className="flex-row items-center gap-1">
      <EventIcon kind={kind} size={15} />
      <FaceText variant="label">{label}</FaceText>
    </View>
    <View className="-my-1 flex-row gap-1.5">
      {splitQuantities(value).map(([number, unit]) => (
        <View key={unit} className="flex-row items-baseline gap-px">
          <FaceText variant="readout">{number}</FaceText>
          <FaceText color="secondary">{unit}</FaceText>
        </View>
      ))}
    </View>
    <FaceText color="secondary">{detail}</FaceText>
  </View>
);
