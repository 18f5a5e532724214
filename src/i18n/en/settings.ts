export const settings = {
  title: 'Settings',
  redModeHint: 'Keeps your night vision',
  units: { title: 'Units', metric: 'Metric', imperial: 'Imperial' },
  clock: { title: 'Time format', hours12: '12-hour', hours24: '24-hour' },
  coc: {
    title: 'Circle of confusion',
    help: 'What is the circle of confusion?',
    auto: 'Automatic',
    manual: 'Manual',
    autoHint: 'Follows the sensor size: {{diameter}} on full frame.',
    diameter: 'Diameter',
    manualHint:
      'For every camera. A smaller value is a stricter test of sharpness.',
    notSaved: '{{error}} Calculators still use {{diameter}}.',
  },
} as const;
