export const night = {
  name: '{{weekday}} night',
  score: 'Score {{score}}',
  noCoreReasons: {
    noDarkness: 'The sky never gets fully dark.',
    coreTooLow: 'The core stays too low at this latitude.',
    outOfSeason: 'The core is not up while the sky is dark.',
    moonlight: 'The moon interferes ({{illumination}} lit).',
  },
} as const;
