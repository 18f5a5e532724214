import { useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import { usePalette } from '@/theme/PaletteProvider';

/** The shapes of assets/mark.svg in palette colours, so that red mode applies. */
export const AppMark = () => {
  const palette = usePalette();
  const arcGradientId = useId();
  const sunGradientId = useId();

  return (
    <Svg width={128} height={76} viewBox="128 312 768 456">
      <Defs>
        <LinearGradient id={arcGradientId} x1={0} y1={0} x2={1} y2={0}>
          <Stop offset={0} stopColor={palette.sun} />
          <Stop offset={0.55} stopColor={palette.core} />
          <Stop offset={1} stopColor={palette.blue} />
        </LinearGradient>
        <LinearGradient id={sunGradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.sun} />
          <Stop offset={1} stopColor={palette.core} />
        </LinearGradient>
      </Defs>
      <Path
        d="M366 682A150 150 0 0 1 658 682Z"
        fill={`url(#${sunGradientId})`}
      />
      <Path
        d="M683 332q10 72 81 82q-71 10-81 82q-10-72-82-82q72-10 82-82Z"
        fill={palette.primary}
      />
      <G fill="none" strokeWidth={40} strokeLinecap="round">
        <Path
          d="M194 662A320 320 0 0 1 579 387M749 485A320 320 0 0 1 830 662"
          stroke={`url(#${arcGradientId})`}
        />
        <Path d="M150 736H874" stroke={palette.accent} />
      </G>
    </Svg>
  );
};
