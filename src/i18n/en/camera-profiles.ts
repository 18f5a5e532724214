export const cameraProfiles = {
  title: 'Camera profiles',
  add: 'Add a camera',
  empty: {
    title: 'No cameras yet',
    message:
      'Add yours once, and the calculators fill in its sensor size and pixel pitch.',
  },
  defaultHint: 'Calculators start with the starred camera.',
  useAsDefault: 'Use {{name}} by default',
  saved: '{{name}} saved',
  deleted: '{{name}} deleted',
  crop: '{{factor}}\u00a0crop',
  editor: {
    newTitle: 'New camera',
    editTitle: 'Edit camera',
    delete: 'Delete camera',
    name: 'Name',
    namePlaceholder: 'Make and model',
    format: 'Sensor format',
    megapixels: 'Megapixels',
    resolutionHint:
      'Enter either one. If you enter both, the pixel pitch is used.',
  },
  picker: {
    label: 'Camera',
    manual: 'Manual',
    empty:
      'No cameras yet. Pick a sensor format, type a size in the form, or add your camera once for every calculator.',
  },
  formats: {
    fullFrame: 'Full frame',
    apsC: 'APS-C',
    apsCCanon: 'Canon APS-C',
    microFourThirds: 'Micro 4/3',
    oneInch: '1-inch',
    mediumFormat: 'Medium format',
  },
  errors: {
    form: 'Check the marked fields.',
    name: 'Enter a name of up to {{maxLength}} characters.',
    noResolution: 'Enter megapixels or a pixel pitch.',
    pitch:
      'On this sensor, that gives a pixel pitch outside {{min}} to {{max}} µm.',
    limit: 'You can keep up to {{max}} cameras. Delete one first.',
  },
} as const;
