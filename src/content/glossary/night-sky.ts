export const NIGHT_SKY_ENTRIES = {
  airglow: {
    term: 'Airglow',
    definition:
      'Faint light given off by the upper atmosphere all over the world. In photos from dark sites it shows as green or red bands.',
    related: ['aurora', 'light-pollution'],
  },
  aurora: {
    term: 'Aurora',
    aliases: ['northern lights', 'southern lights'],
    definition:
      'Moving curtains of green, red and violet light, made by charged particles striking the upper atmosphere. It is most common at high latitudes.',
    related: ['airglow', 'shutter-speed'],
  },
  'bortle-scale': {
    term: 'Bortle scale',
    definition:
      'A rating of how dark a site is, from 1 for untouched wilderness to 9 for a city centre. The Milky Way photographs well at 4 or lower.',
    related: ['light-pollution', 'airglow'],
  },
  'celestial-equator': {
    term: 'Celestial equator',
    definition:
      'The circle on the sky that lies above the Earth’s equator. It meets the horizon due east and due west, and stars on it move fastest.',
    related: ['declination', 'star-trails'],
  },
  'celestial-pole': {
    term: 'Celestial pole',
    definition:
      'One of the two points around which the sky seems to turn. Yours is due north in the northern hemisphere and due south in the southern, as many degrees high as your latitude.',
    related: ['polaris', 'star-trails', 'celestial-equator'],
  },
  declination: {
    term: 'Declination',
    definition:
      'A star’s angle north or south of the celestial equator, from +90° to −90°, like latitude on the sky. Polaris is at +89°, Orion’s Belt near 0° and the galactic core at −29°.',
    related: ['celestial-equator', 'right-ascension', 'magnetic-declination'],
  },
  ephemeris: {
    term: 'Ephemeris',
    definition:
      'A table or calculation of where the sun, moon and other bodies are at any moment. Duskarc works out its own on your device.',
    related: ['azimuth', 'altitude', 'precession'],
  },
  'galactic-core': {
    term: 'Galactic core',
    aliases: ['core', 'galactic centre', 'galactic center', 'Milky Way core'],
    definition:
      'The centre of the Milky Way, in Sagittarius, where the band is widest and brightest. It passes overhead at 29° south, stays low in northern Europe and Canada, and never rises north of about 61.5°.',
    related: ['milky-way', 'visibility-window', 'milky-way-season'],
  },
  'light-pollution': {
    term: 'Light pollution',
    aliases: ['skyglow'],
    definition:
      'Artificial light scattered by the air, which brightens the sky and hides faint stars. Choose a spot where the nearest town is behind you as you face your subject.',
    related: ['bortle-scale', 'dark-sky'],
  },
  magnitude: {
    term: 'Magnitude',
    definition:
      'The brightness of a star, on a scale where lower numbers are brighter. Sirius is −1.5, and the faintest stars that you can see from a dark site are about 6.',
    related: ['light-pollution', 'bortle-scale'],
  },
  'meteor-shower': {
    term: 'Meteor shower',
    aliases: [
      'shooting star',
      'Quadrantids',
      'Lyrids',
      'Eta Aquariids',
      'Delta Aquariids',
      'Perseids',
      'Orionids',
      'Leonids',
      'Geminids',
      'Ursids',
    ],
    definition:
      'A yearly rise in the number of meteors as the Earth crosses the dust left by a comet or an asteroid. The Perseids in August and the Geminids in December are among the richest.',
    related: ['radiant', 'zenithal-hourly-rate', 'solar-longitude'],
  },
  'milky-way': {
    term: 'Milky Way',
    aliases: ['galaxy', 'galactic plane'],
    definition:
      'Our own galaxy seen from inside: a pale band of distant stars and dark dust that circles the whole sky.',
    related: ['galactic-core', 'milky-way-season'],
  },
  'milky-way-score': {
    term: 'Milky Way score',
    aliases: ['night score'],
    definition:
      'Duskarc’s rating of a night, from 0 to 100: up to 60 points for the share of darkness with the core visible, 30 for the share free of moonlight and 10 for the core’s height. It knows nothing of cloud or light pollution.',
    related: ['visibility-window', 'moon-interference', 'peak-altitude'],
  },
  'milky-way-season': {
    term: 'Milky Way season',
    aliases: ['core season'],
    definition:
      'The months in which the core is up while the sky is dark: roughly February to October, and fewer in the far north. Around December the sun is in front of it.',
    related: ['galactic-core', 'dark-sky'],
  },
  'moon-interference': {
    term: 'Moon interference',
    aliases: ['moonlight', 'moon-free'],
    definition:
      'The share of a night’s darkness in which the moon is up and at least 10% lit, and so washes out the Milky Way.',
    related: ['illumination', 'milky-way-score'],
  },
  'noctilucent-clouds': {
    term: 'Noctilucent clouds',
    aliases: ['NLC'],
    definition:
      'Silvery blue ice clouds about 80 km (50 mi) up, which stay sunlit after dusk. They appear in summer, mostly between latitudes 50° and 65°.',
    related: ['nautical-twilight', 'latitude'],
  },
  'peak-altitude': {
    term: 'Peak altitude',
    aliases: ['core peak', 'core height'],
    definition:
      'The greatest height that the core reaches while the sky is dark. The higher it is, the less haze and city glow you shoot through.',
    related: ['altitude', 'transit', 'milky-way-score'],
  },
  polaris: {
    term: 'Polaris',
    aliases: ['North Star', 'Pole Star'],
    definition:
      'The fairly bright star within a degree of the north celestial pole, which barely moves all night. The southern sky has no bright pole star.',
    related: ['celestial-pole', 'true-north'],
  },
  precession: {
    term: 'Precession',
    definition:
      'The slow wobble of the Earth’s axis, once in about 26,000 years. It shifts the coordinates of the stars and the core a little every year.',
    related: ['right-ascension', 'ephemeris'],
  },
  radiant: {
    term: 'Radiant',
    definition:
      'The point in the sky from which a shower’s meteors seem to fly. The higher it stands, the more of them you see.',
    related: ['meteor-shower', 'zenithal-hourly-rate'],
  },
  'right-ascension': {
    term: 'Right ascension',
    aliases: ['RA'],
    definition:
      'A star’s position around the celestial equator, like longitude on the sky, counted in hours from 0 to 24.',
    related: ['declination', 'precession'],
  },
  'solar-longitude': {
    term: 'Solar longitude',
    definition:
      'The Earth’s position along its orbit, in degrees from the March equinox. A meteor shower peaks at the same solar longitude every year, although the date can shift by a day.',
    related: ['meteor-shower'],
  },
  'visibility-window': {
    term: 'Visibility window',
    aliases: ['core visible', 'Milky Way window', 'core time'],
    definition:
      'The time in which the core can be photographed. It is more than 5° high, the sun is more than 18° below the horizon, and the moon is down or less than 10% lit.',
    related: ['galactic-core', 'dark-sky', 'moon-interference'],
  },
  'zenithal-hourly-rate': {
    term: 'Zenithal hourly rate',
    aliases: ['ZHR'],
    definition:
      'The number of meteors that one person would see in an hour under a very dark sky with the radiant overhead. Expect fewer in practice.',
    related: ['meteor-shower', 'radiant', 'zenith'],
  },
  'zodiacal-light': {
    term: 'Zodiacal light',
    definition:
      'A faint cone of sunlight scattered by dust between the planets. It is easiest to see in the west after dusk in spring, and in the east before dawn in autumn.',
    related: ['dark-sky', 'light-pollution'],
  },
} as const;
