export const skyScene = {
  high: '{{angle}} high',
  below: '{{angle}} below',
  bodySummary: '{{name}} at {{bearing}}, {{height}}.',
  summaries: {
    preview: 'Drawing of the sky. {{bodies}}',
    map: 'Sky map. {{bodies}}',
    camera: 'Camera view. {{bodies}}',
    alignment: 'Camera view for aligning the compass. {{bodies}}',
    dial: 'Compass dial. {{bodies}}',
  },
} as const;
