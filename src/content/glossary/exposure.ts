export const EXPOSURE_ENTRIES = {
  '500-rule': {
    term: '500 rule',
    definition:
      'A quick limit for keeping stars as points: 500 ÷ (focal length × crop factor) seconds. It suits pictures viewed small. Enlarged, a modern sensor already shows short trails at that time.',
    related: ['npf-rule', 'crop-factor', 'star-trails'],
  },
  aperture: {
    term: 'Aperture',
    aliases: ['f-number', 'f-stop', 'wide open'],
    definition:
      'The opening in the lens, written as an f-number: the focal length divided by the width of the opening. A small number such as f/1.8 lets in a lot of light and keeps little in focus. A large one such as f/11 does the opposite.',
    related: ['stop', 'depth-of-field', 't-stop'],
  },
  bracketing: {
    term: 'Bracketing',
    aliases: ['HDR'],
    definition:
      'Shooting the same frame at several exposures, often two stops apart, so that you can pick the best one or merge them.',
    related: ['dynamic-range', 'blending'],
  },
  'bulb-mode': {
    term: 'Bulb mode',
    definition:
      'A camera setting that holds the shutter open for as long as you choose. It takes you past the 30-second limit of most cameras, best with a remote release.',
    related: ['shutter-speed', 'intervalometer'],
  },
  clipping: {
    term: 'Clipping',
    aliases: ['blown highlights', 'overexposed'],
    definition:
      'The loss of all detail where part of a picture reaches pure white or pure black. Editing cannot bring it back.',
    related: ['histogram', 'dynamic-range'],
  },
  'dark-frame': {
    term: 'Dark frame',
    aliases: ['long-exposure noise reduction', 'hot pixel'],
    definition:
      'An exposure with the lens cap on, which records the sensor’s hot pixels so that they can be subtracted. A camera’s long-exposure noise reduction takes one after every picture, which breaks star trails into dashes.',
    related: ['noise', 'star-trails'],
  },
  'dynamic-range': {
    term: 'Dynamic range',
    definition:
      'The span, in stops, from the darkest to the brightest tone that a sensor can record in one frame. It is widest at the camera’s base ISO, often 100.',
    related: ['bracketing', 'clipping', 'raw'],
  },
  'equivalent-exposure': {
    term: 'Equivalent exposure',
    aliases: ['reciprocity'],
    definition:
      'A different mix of aperture, shutter speed and ISO that gives an equally bright picture. Take a quick test frame at a high ISO, then trade the ISO for time: 1 second at ISO 6400 matches about 1 minute at ISO 100.',
    related: ['stop', 'exposure-value', 'third-stop'],
  },
  exposure: {
    term: 'Exposure',
    aliases: ['exposure triangle'],
    definition:
      'The amount of light that reaches the sensor, set by the aperture and the shutter speed. Together with the ISO it decides how bright the picture looks.',
    related: ['aperture', 'shutter-speed', 'iso'],
  },
  'exposure-value': {
    term: 'Exposure value',
    aliases: ['EV', 'light value', 'scene brightness'],
    definition:
      'One number for the brightness of the scene that a set of camera settings suits, counted in stops. EV 0 is 1 second at f/1 and ISO 100. Sunshine is about EV 15, a landscape under a full moon about −3, and the Milky Way about −7.',
    related: ['stop', 'equivalent-exposure', 'sunny-16-rule'],
  },
  'filter-factor': {
    term: 'Filter factor',
    aliases: ['ND number', 'optical density'],
    definition:
      'How many times longer an exposure must be with a filter on. ND8 is 3 stops, ND64 is 6 and ND1000 is 10. Some makers print the optical density instead, at 0.3 for each stop, so ND 3.0 is 10 stops.',
    related: ['nd-filter', 'stop'],
  },
  histogram: {
    term: 'Histogram',
    definition:
      'A graph of a picture’s tones, from black on the left to white on the right. Trust it at night, when the screen makes every frame look brighter than it is.',
    related: ['clipping', 'exposure'],
  },
  iso: {
    term: 'ISO',
    aliases: ['sensitivity'],
    definition:
      'How much the camera brightens the light that it has collected. Doubling the ISO makes the picture one stop brighter but gathers no extra light, and it leaves less room for highlights.',
    related: ['exposure', 'noise', 'dynamic-range'],
  },
  'light-meter': {
    term: 'Light meter',
    aliases: ['metering'],
    definition:
      'The part of a camera that measures a scene and suggests settings to make it mid-grey. It is easily fooled at night, so set the exposure by hand.',
    related: ['histogram', 'exposure-value'],
  },
  'looney-11-rule': {
    term: 'Looney 11 rule',
    definition:
      'A starting exposure for a high full moon: f/11 and a shutter speed of 1 divided by the ISO. The moon is sunlit rock, so it needs nearly daytime settings.',
    related: ['sunny-16-rule', 'full-moon'],
  },
  'manual-exposure': {
    term: 'Manual exposure',
    aliases: ['manual mode'],
    definition:
      'The camera mode, marked M, in which you set the aperture, shutter speed and ISO yourself. Turn Auto ISO off too, so that every frame matches.',
    related: ['exposure', 'light-meter'],
  },
  'nd-filter': {
    term: 'ND filter',
    aliases: ['neutral density'],
    definition:
      'Dark grey glass that cuts the light without changing its colour, so that water and clouds have time to blur. Each stop of strength doubles the exposure: 10 stops turn 1/60 second into 17 seconds.',
    related: ['filter-factor', 'stop', 'bulb-mode'],
  },
  noise: {
    term: 'Noise',
    aliases: ['grain'],
    definition:
      'Random speckle that shows where the sensor collected little light. A wider aperture, a longer exposure or a stack of frames reduces it.',
    related: ['iso', 'stacking', 'dark-frame'],
  },
  'npf-rule': {
    term: 'NPF rule',
    definition:
      'The longest exposure that keeps stars sharp when you zoom in, worked out from the f-number (N), the pixel pitch (P) and the real focal length (F): (35 × N + 30 × P) ÷ F seconds. It often gives about half the time of the 500 rule.',
    related: ['500-rule', 'pixel-pitch', 'aperture'],
  },
  'open-shade': {
    term: 'Open shade',
    definition:
      'A spot that is out of the direct sun but lit by a wide area of sky. The light is soft, bluish and about four stops weaker than sunshine.',
    related: ['sunny-16-rule', 'white-balance'],
  },
  raw: {
    term: 'Raw',
    definition:
      'A file that holds the sensor’s data before the camera processes it. It is larger than a JPEG, but lets you change the white balance and lift shadows later.',
    related: ['white-balance', 'dynamic-range'],
  },
  'shutter-speed': {
    term: 'Shutter speed',
    aliases: ['exposure time', 'exposure per frame'],
    definition:
      'How long the sensor collects light, in seconds or fractions of a second. Doubling the time adds one stop and doubles the blur of anything that moves.',
    related: ['exposure', 'bulb-mode', 'npf-rule'],
  },
  stop: {
    term: 'Stop',
    definition:
      'A doubling or halving of brightness. Going from 10 to 20 seconds, from f/4 to f/2.8, or from ISO 1600 to 3200 each adds one stop.',
    related: ['third-stop', 'exposure-value', 'nd-filter'],
  },
  'sunny-16-rule': {
    term: 'Sunny 16 rule',
    definition:
      'A way to set a daylight exposure without a meter. In full sun, use f/16 and a shutter speed of 1 divided by the ISO. Open up one stop for slight overcast, two for overcast and three for heavy overcast.',
    related: ['looney-11-rule', 'exposure-value', 'open-shade'],
  },
  't-stop': {
    term: 'T-stop',
    definition:
      'A cinema lens marking for the light that really gets through the glass, so it is a little higher than the f-number. Depth of field depends on the f-number alone.',
    related: ['aperture', 'stop'],
  },
  'third-stop': {
    term: 'Third stop',
    aliases: ['nearest camera setting'],
    definition:
      'The usual step of a camera’s dials, with three clicks to a stop: 15, 20, 25 and 30 seconds, for example. The nearest click is close enough to any calculated value.',
    related: ['stop', 'equivalent-exposure'],
  },
  'white-balance': {
    term: 'White balance',
    aliases: ['colour temperature', 'kelvin', 'color temperature'],
    definition:
      'The setting that tells the camera which colour of light counts as white, in kelvin (K). A lower number makes the picture bluer and a higher one makes it warmer.',
    related: ['raw', 'light-pollution'],
  },
} as const;
