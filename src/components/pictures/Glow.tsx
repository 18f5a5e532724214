import { useId } from 'react';
import { Defs, Ellipse } from 'react-native-svg';

import { GlowGradient } from '../sky/drawing/GlowGradient';

interface GlowProps {
  color: string;
  /** At the centre of each ellipse; it falls to 0 at the edge. */
  opacity: number;
  ellipses: { cx: number; cy: number; rx: number; ry: number }[];
}

export const Glow = ({ color, opacity, ellipses }: GlowProps) => {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <GlowGradient id={gradientId} color={color} falloff="cloud" />
      </Defs>
      {ellipses.map((ellipse, index) => (
        <Ellipse
          key={index}
          {...ellipse}
          fill={`url(#${gradientId})`}
          fillOpacity={opacity}
        />
      ))}
    </>
  );
};
