export const TECHNIQUE_ENTRIES = {
  blending: {
    term: 'Blending',
    aliases: ['composite'],
    definition:
      'Joining parts of frames with different settings into one picture, such as a short exposure for the stars and a long one for the ground.',
    related: ['bracketing', 'stacking', 'foreground'],
  },
  'dark-adaptation': {
    term: 'Dark adaptation',
    aliases: ['night vision', 'red mode'],
    definition:
      'The way that eyes grow more sensitive over 20 to 30 minutes in the dark. Bright white light undoes it in seconds. Dim red light does far less harm, which is why Duskarc has a red mode.',
    related: ['light-pollution', 'histogram'],
  },
  'electronic-shutter': {
    term: 'Electronic shutter',
    aliases: ['silent shutter'],
    definition:
      'Starting and ending an exposure on the sensor itself, with no moving parts. It avoids the slight shake of a mechanical shutter, which shows with long lenses.',
    related: ['shutter-speed', 'image-stabilisation'],
  },
  'focus-stacking': {
    term: 'Focus stacking',
    definition:
      'Taking several frames focused at different distances and merging their sharp parts. Each frame’s depth of field must meet the next one’s, or a soft band shows.',
    related: ['depth-of-field', 'hyperfocal-distance', 'blending'],
  },
  foreground: {
    term: 'Foreground',
    definition:
      'The land, water or buildings in front of the sky. On a moonless night it needs two or three stops more exposure than the stars.',
    related: ['blending', 'focus-stacking', 'landmark'],
  },
  frame: {
    term: 'Frame',
    definition:
      'One photo, usually out of a series for a stack, panorama or time-lapse. The word also means the rectangle that the camera sees.',
    related: ['stacking', 'time-lapse', 'field-of-view'],
  },
  'frame-rate': {
    term: 'Frame rate',
    aliases: ['fps', 'frames per second', 'clip length'],
    definition:
      'How many pictures a film shows each second, usually 24, 25 or 30. Multiply it by the length of the clip to get the number of photos to take.',
    related: ['time-lapse', 'interval'],
  },
  gap: {
    term: 'Gap between frames',
    definition:
      'The pause from the end of one exposure to the start of the next. Keep it to a second or less for unbroken star trails.',
    related: ['star-trails', 'interval'],
  },
  interval: {
    term: 'Interval',
    definition:
      'In a time-lapse, the time from the start of one frame to the start of the next. It cannot be shorter than the exposure.',
    related: ['time-lapse', 'gap', 'intervalometer'],
  },
  intervalometer: {
    term: 'Intervalometer',
    aliases: ['remote release'],
    definition:
      'A timer, in the camera or plugged into it, that fires the shutter again and again without your touching it.',
    related: ['interval', 'bulb-mode'],
  },
  'light-painting': {
    term: 'Light painting',
    aliases: ['low-level lighting'],
    definition:
      'Lighting part of a scene with a torch during a long exposure. A dim lamp that stays on, called low-level lighting, is easier to repeat from frame to frame.',
    related: ['foreground', 'dark-adaptation'],
  },
  panorama: {
    term: 'Panorama',
    aliases: ['stitching'],
    definition:
      'A wide picture joined from overlapping frames. It is the usual way to fit in the whole arch of the Milky Way.',
    related: ['field-of-view', 'vignetting'],
  },
  stacking: {
    term: 'Stacking',
    aliases: ['lighten mode'],
    definition:
      'Combining many frames of one scene in software. Aligning and averaging them cuts noise, by half for four frames. Lighten mode, which keeps the brightest value of each pixel, builds star trails.',
    related: ['noise', 'star-trails', 'focus-stacking'],
  },
  'star-tracker': {
    term: 'Star tracker',
    aliases: ['equatorial mount', 'polar alignment'],
    definition:
      'A motorised mount that turns the camera with the sky once its axis points at the celestial pole. Stars stay sharp for minutes, while the ground blurs.',
    related: ['celestial-pole', 'blending'],
  },
  'star-trails': {
    term: 'Star trails',
    aliases: ['arc length'],
    definition:
      'The arcs that stars draw in a long exposure, or a stack of them, as the Earth turns 15° an hour. The arcs are longest at the celestial equator and shrink to nothing at the pole.',
    related: ['celestial-pole', 'declination', 'gap'],
  },
  'time-lapse': {
    term: 'Time-lapse',
    aliases: ['playback speed'],
    definition:
      'A film made from photos taken at regular intervals, which speeds up slow change. A 10-second clip at 24 frames a second takes 240 photos. Shot 5 seconds apart, they play back 120 times faster than life.',
    related: ['interval', 'frame-rate', 'intervalometer'],
  },
} as const;
