import type { FigureData } from '@/calculators/calculator';

import { ExposureScaleFigure } from './ExposureScaleFigure';
import { FieldOfViewFigure } from './FieldOfViewFigure';
import { FocusStackFigure } from './FocusStackFigure';
import { FocusZoneFigure } from './FocusZoneFigure';
import { SensorSizeFigure } from './SensorSizeFigure';
import { StarTrailsFigure } from './StarTrailsFigure';

export const FIGURE_HEIGHTS: Record<FigureData['kind'], number> = {
  exposureScale: 88,
  fieldOfView: 112,
  focusStack: 150,
  focusZone: 88,
  sensorSize: 112,
  starTrails: 140,
};

interface ResultFigureProps {
  figure: FigureData;
}

export const ResultFigure = ({ figure }: ResultFigureProps) => {
  const height = FIGURE_HEIGHTS[figure.kind];
  switch (figure.kind) {
    case 'exposureScale':
      return <ExposureScaleFigure {...figure} height={height} />;
    case 'fieldOfView':
      return <FieldOfViewFigure {...figure} height={height} />;
    case 'focusStack':
      return <FocusStackFigure {...figure} height={height} />;
    case 'focusZone':
      return <FocusZoneFigure {...figure} height={height} />;
    case 'sensorSize':
      return <SensorSizeFigure {...figure} height={height} />;
    case 'starTrails':
      return <StarTrailsFigure {...figure} height={height} />;
  }
};
