export const SUN_AND_MOON_ENTRIES = {
  'apparent-size': {
    term: 'Apparent size',
    aliases: ['angular diameter', 'disc width'],
    definition:
      'How wide something looks, as an angle. The sun and moon are both about half a degree across, which matches an object 9 m (30 ft) wide seen from 1 km (0.6 mi) away.',
    related: ['alignment', 'focal-length'],
  },
  'astronomical-twilight': {
    term: 'Astronomical twilight',
    definition:
      'The darkest stage of twilight, with the sun 12° to 18° below the horizon. It looks like night, but a camera still records a blue glow that weakens the Milky Way.',
    related: ['nautical-twilight', 'dark-sky'],
  },
  'blue-hour': {
    term: 'Blue hour',
    definition:
      'The short spell of deep blue sky while the sun is 4° to 6° below the horizon. The sky and city lights are then about equally bright.',
    related: ['golden-hour', 'civil-twilight'],
  },
  'civil-twilight': {
    term: 'Civil twilight',
    aliases: ['dawn', 'dusk'],
    definition:
      'The brightest stage of twilight, while the sun is down but less than 6° below the horizon. You can still work without a torch.',
    related: ['blue-hour', 'nautical-twilight'],
  },
  'crescent-moon': {
    term: 'Crescent moon',
    aliases: ['waxing crescent', 'waning crescent'],
    definition:
      'A moon that is less than half lit. Look for a waxing crescent in the west after sunset and a waning one in the east before sunrise.',
    related: ['earthshine', 'waxing-and-waning'],
  },
  'dark-sky': {
    term: 'Dark sky',
    aliases: ['astronomical darkness', 'dark window', 'starlight'],
    definition:
      'The part of the night when the sun is more than 18° below the horizon and no twilight is left, only starlight and any moon. Beyond about 48.5° north or south, the nights around midsummer never get this dark.',
    related: ['astronomical-twilight', 'visibility-window', 'light-pollution'],
  },
  earthshine: {
    term: 'Earthshine',
    definition:
      'The faint glow on the dark part of a crescent moon. It is sunlight reflected from the Earth.',
    related: ['crescent-moon', 'bracketing'],
  },
  'full-moon': {
    term: 'Full moon',
    aliases: ['near-full moon'],
    definition:
      'The phase in which the moon is opposite the sun and fully lit. It rises around sunset and stays up all night.',
    related: ['moon-phase', 'lunar-eclipse', 'looney-11-rule'],
  },
  'gibbous-moon': {
    term: 'Gibbous moon',
    aliases: ['waxing gibbous', 'waning gibbous'],
    definition:
      'A moon that is more than half lit but not full. It is up for most of the night.',
    related: ['full-moon', 'waxing-and-waning'],
  },
  'golden-hour': {
    term: 'Golden hour',
    aliases: ['magic hour'],
    definition:
      'The time of warm, low light around sunrise and sunset, while the sun is between 4° below and 6° above the horizon. It lasts about 40 minutes at the equator and can last for hours near the poles.',
    related: ['blue-hour', 'sunrise-and-sunset'],
  },
  illumination: {
    term: 'Illumination',
    aliases: ['percent lit'],
    definition:
      'The share of the moon’s disc that is sunlit, from 0% at new moon to 100% at full. A half-lit moon gives only about a tenth of the light of a full one.',
    related: ['moon-phase', 'moon-interference'],
  },
  'lunar-eclipse': {
    term: 'Lunar eclipse',
    aliases: ['blood moon'],
    definition:
      'The full moon passing through the Earth’s shadow. A penumbral eclipse dims it slightly, a partial one darkens a part of it, and a total one turns it copper red.',
    related: ['umbra-and-penumbra', 'totality', 'full-moon'],
  },
  'moon-phase': {
    term: 'Moon phase',
    aliases: ['lunar cycle'],
    definition:
      'The shape of the moon’s sunlit part as seen from the Earth. The cycle from one new moon to the next takes about 29.5 days.',
    related: ['illumination', 'waxing-and-waning', 'new-moon'],
  },
  'moonrise-and-moonset': {
    term: 'Moonrise and moonset',
    definition:
      'The moments when the top edge of the moon touches a level horizon. They come about 50 minutes later each day on average, so about once a month a date has no moonrise, and another has no moonset.',
    related: ['moon-phase', 'horizon'],
  },
  'nautical-twilight': {
    term: 'Nautical twilight',
    definition:
      'The stage of twilight with the sun 6° to 12° below the horizon. The brighter stars are out, and the horizon can still be made out.',
    related: ['civil-twilight', 'astronomical-twilight'],
  },
  'new-moon': {
    term: 'New moon',
    definition:
      'The phase in which the moon is in the same direction as the sun and cannot be seen. The nights around it are the darkest of the month.',
    related: ['moon-phase', 'solar-eclipse', 'milky-way-score'],
  },
  'polar-day-and-night': {
    term: 'Polar day and night',
    aliases: ['midnight sun', 'sun up all day', 'sun down all day'],
    definition:
      'Days on which the sun never sets or never rises. They occur near and beyond the polar circles, at about 66.5° north and south.',
    related: ['latitude', 'dark-sky'],
  },
  'quarter-moon': {
    term: 'Quarter moon',
    aliases: ['first quarter', 'last quarter', 'half moon'],
    definition:
      'A half-lit moon. The first quarter sets around midnight and leaves the morning dark. The last quarter rises around midnight and leaves the evening dark.',
    related: ['moon-phase', 'terminator'],
  },
  'solar-eclipse': {
    term: 'Solar eclipse',
    aliases: ['annular eclipse', 'partial eclipse', 'obscuration'],
    definition:
      'The moon passing in front of the sun and covering part of it (partial), all but a ring (annular) or all of it (total). Eyes and lenses need a certified solar filter whenever any of the sun shows. An ND filter is not safe.',
    related: ['totality', 'new-moon'],
  },
  'solar-filter': {
    term: 'Solar filter',
    aliases: ['eclipse glasses'],
    definition:
      'A filter for the front of a lens that blocks nearly all of the sun’s light, including the infrared that an ND filter lets through. For your eyes, use eclipse glasses marked ISO 12312-2.',
    related: ['solar-eclipse', 'nd-filter'],
  },
  'solar-noon': {
    term: 'Solar noon',
    definition:
      'The moment when the sun crosses the meridian and stands highest. It is seldom at 12:00, because of time zones, daylight saving and the Earth’s tilt and orbit.',
    related: ['transit', 'time-zone'],
  },
  'sunrise-and-sunset': {
    term: 'Sunrise and sunset',
    definition:
      'The moments when the top edge of the sun touches a level horizon. Because air bends light, the sun’s centre is then really 0.833° below it.',
    related: ['refraction', 'horizon', 'golden-hour'],
  },
  terminator: {
    term: 'Terminator',
    definition:
      'The line between day and night on the moon. Shadows are longest there, so craters and mountains stand out.',
    related: ['quarter-moon', 'moon-phase'],
  },
  totality: {
    term: 'Totality',
    aliases: ['total eclipse'],
    definition:
      'The stage of an eclipse when the sun is completely covered, or the moon is completely inside the Earth’s umbra.',
    related: ['lunar-eclipse', 'solar-eclipse'],
  },
  'umbra-and-penumbra': {
    term: 'Umbra and penumbra',
    aliases: ['penumbral'],
    definition:
      'The dark centre of a shadow, where the sun is fully hidden, and its pale edge, where the sun is only partly hidden.',
    related: ['lunar-eclipse', 'totality'],
  },
  'waxing-and-waning': {
    term: 'Waxing and waning',
    definition:
      'A waxing moon grows from new to full and is up in the evening. A waning moon shrinks from full to new and is up in the morning.',
    related: ['moon-phase', 'crescent-moon', 'gibbous-moon'],
  },
} as const;
