import { useId } from 'react';
import { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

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
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.3} stopColor={color} stopOpacity={opacity * 0.7} />
          <Stop offset={0.7} stopColor={color} stopOpacity={opacity * 0.16} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {ellipses.map((ellipse, index) => (
        <Ellipse key={index} {...ellipse} fill={`url(#${gradientId})`} />
      ))}
    </>
  );
};
