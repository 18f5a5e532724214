export const OPTICS_ENTRIES = {
  autofocus: {
    term: 'Autofocus',
    aliases: ['AF', 'manual focus'],
    definition:
      'Focusing by the camera, which needs light and a clear edge. At night it often hunts, so focus once and switch to manual focus to hold that distance.',
    related: ['infinity-focus', 'live-view'],
  },
  'camera-profile': {
    term: 'Camera profile',
    definition:
      'A camera’s sensor size and pixel pitch, saved in Duskarc so that the calculators and the lens frame can fill them in for you.',
    related: ['sensor-format', 'pixel-pitch', 'crop-factor'],
  },
  'circle-of-confusion': {
    term: 'Circle of confusion',
    aliases: ['CoC'],
    definition:
      'The largest spot of blur on the sensor that still passes for a sharp point. Duskarc uses the sensor’s diagonal divided by 1500, or about 0.029 mm on full frame. Choose a smaller value in Settings for large prints.',
    related: ['depth-of-field', 'hyperfocal-distance', 'sensor-format'],
  },
  coma: {
    term: 'Coma',
    definition:
      'A lens flaw that stretches stars near the corners into little comets or wings. Closing the aperture by a stop usually reduces it.',
    related: ['aperture', 'vignetting'],
  },
  'crop-factor': {
    term: 'Crop factor',
    definition:
      'The diagonal of a full-frame sensor, 43.27 mm, divided by the diagonal of yours. It is about 1.5 or 1.6 for APS-C and 2 for Micro Four Thirds.',
    related: ['equivalent-focal-length', 'sensor-format', 'full-frame'],
  },
  'depth-of-field': {
    term: 'Depth of field',
    aliases: ['DoF', 'near limit', 'far limit'],
    definition:
      'The zone that looks sharp, from a near limit in front of the focus distance to a far limit behind it. It grows with a shorter lens, a higher f-number and a more distant subject.',
    related: ['hyperfocal-distance', 'circle-of-confusion', 'focus-stacking'],
  },
  diffraction: {
    term: 'Diffraction',
    aliases: ['starburst'],
    definition:
      'The spreading of light at the edge of the aperture. At high f-numbers it softens the whole picture a little and turns small bright lights into starbursts.',
    related: ['aperture', 'focus-stacking'],
  },
  'equivalent-focal-length': {
    term: 'Equivalent focal length',
    aliases: ['35 mm equivalent', 'full-frame equivalent'],
    definition:
      'The focal length that would give the same view on a full-frame camera: the real focal length times the crop factor. A 16 mm lens on APS-C frames like a 24 mm.',
    related: ['crop-factor', 'focal-length', 'full-frame'],
  },
  'fast-lens': {
    term: 'Fast lens',
    definition:
      'A lens that opens to f/2.8 or wider. It gathers enough light for a faster shutter speed, which keeps stars sharp.',
    related: ['aperture', 'coma'],
  },
  'field-of-view': {
    term: 'Field of view',
    aliases: ['FOV', 'angle of view'],
    definition:
      'The angle that a lens and sensor take in, across the width, height or diagonal of the frame. A 24 mm lens on full frame covers about 74° by 53°.',
    related: ['focal-length', 'sensor-format', 'lens-frame'],
  },
  'focal-length': {
    term: 'Focal length',
    aliases: ['wide-angle', 'telephoto', 'zoom'],
    definition:
      'The number in millimetres on a lens that says how much it magnifies. A short one takes in a wide view and a long one a narrow view. It stays the same on any camera.',
    related: ['field-of-view', 'equivalent-focal-length'],
  },
  'focus-distance': {
    term: 'Focus distance',
    aliases: ['subject distance'],
    definition:
      'The distance from the camera to the part of the scene that is sharpest.',
    related: ['depth-of-field', 'infinity-focus'],
  },
  'full-frame': {
    term: 'Full frame',
    definition:
      'A sensor of 36 × 24 mm, the size of a frame of 35 mm film. Other sensors and their lenses are compared with it.',
    related: ['sensor-format', 'crop-factor'],
  },
  'hyperfocal-distance': {
    term: 'Hyperfocal distance',
    definition:
      'The closest focus distance at which the far background still looks acceptably sharp. Focus there and the sharp zone runs from half that distance to infinity. Stars are crisper if you focus on them instead.',
    related: ['depth-of-field', 'infinity-focus', 'circle-of-confusion'],
  },
  'image-stabilisation': {
    term: 'Image stabilisation',
    aliases: ['image stabilization', 'IBIS'],
    definition:
      'A moving lens element or sensor that cancels the shake of your hands. On a tripod it can drift and blur a long exposure, so switch it off.',
    related: ['shutter-speed', 'electronic-shutter'],
  },
  'infinity-focus': {
    term: 'Infinity focus',
    aliases: ['∞'],
    definition:
      'The focus position for very distant things such as stars. The ∞ mark on a lens is rarely exact, so magnify a bright star on the screen and turn the ring until it is smallest.',
    related: ['live-view', 'hyperfocal-distance'],
  },
  'kit-lens': {
    term: 'Kit lens',
    definition:
      'The basic zoom sold with a camera, often 18–55 mm. Its aperture is widest, usually f/3.5, at its shortest focal length.',
    related: ['fast-lens', 'focal-length'],
  },
  'lens-frame': {
    term: 'Lens frame',
    definition:
      'The outline on the sky map that shows how much of the sky a focal length covers with your camera.',
    related: ['field-of-view', 'camera-profile'],
  },
  'live-view': {
    term: 'Live view',
    definition:
      'The sensor’s picture shown on the screen before you shoot. Magnified, it is the most reliable way to focus at night.',
    related: ['infinity-focus', 'histogram'],
  },
  megapixel: {
    term: 'Megapixel',
    aliases: ['MP', 'resolution'],
    definition:
      'One million pixels. With the size of the sensor, the megapixel count gives the pixel pitch.',
    related: ['pixel-pitch', 'sensor-format'],
  },
  'pixel-pitch': {
    term: 'Pixel pitch',
    aliases: ['micrometre', 'micron', 'µm'],
    definition:
      'The distance from the centre of one pixel to the next, in micrometres (µm), or thousandths of a millimetre. A 24-megapixel full-frame sensor has a pitch of 6 µm. Smaller pixels show star movement sooner.',
    related: ['megapixel', 'npf-rule'],
  },
  'sensor-format': {
    term: 'Sensor format',
    aliases: [
      'sensor size',
      'APS-C',
      'Micro Four Thirds',
      'medium format',
      '1-inch',
    ],
    definition:
      'The width and height of a camera’s sensor. Common sizes are about 44 × 33 mm for medium format, 36 × 24 for full frame, 23.5 × 15.6 for APS-C, 17.3 × 13 for Micro Four Thirds and 13.2 × 8.8 for 1-inch.',
    related: ['full-frame', 'crop-factor', 'camera-profile'],
  },
  vignetting: {
    term: 'Vignetting',
    definition:
      'Darkening towards the corners of a frame, strongest at the widest aperture.',
    related: ['coma', 'panorama'],
  },
} as const;
