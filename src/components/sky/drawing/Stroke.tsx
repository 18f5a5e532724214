import { Path } from 'react-native-svg';

interface StrokeProps {
  path: string;
  color: string;
  width: number;
  opacity?: number;
}

/** An unfilled path with round caps. It renders nothing if `path` is empty. */
export const Stroke = ({ path, color, width, opacity = 1 }: StrokeProps) =>
  path !== '' && (
    <Path
      d={path}
      // Without a fill, iOS builds a clip mask from the outline of the stroke.
      fill={color}
      fillOpacity={0}
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap="round"
    />
  );
