export const calculators = {
  aperture: 'f/{{value}}',
  units: { h: 'h', min: 'min', s: 's', mm: 'mm' },
} as const;
