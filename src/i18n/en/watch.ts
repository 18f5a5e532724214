export const watch = {
  gpsLocationName: 'Last GPS position',
  settings: {
    title: 'Wear OS watch',
    syncNow: 'Sync now',
    syncing: {
      title: 'Syncing…',
      message: '$t(watch.settings.sent.message)',
    },
    sent: {
      title: 'Sent to {{names}}',
      message:
        'Duskarc on your watch follows your location, time format and red mode, and works without this phone.',
    },
    queued: {
      title: 'No watch connected',
      message:
        'Your location is ready and will reach your watch as soon as it connects.',
    },
    unavailable: {
      title: 'No watch set up',
      message:
        'Pair a Wear OS watch and install Duskarc on it to see tonight at a glance. This needs Google Play services.',
    },
    noLocation: {
      title: 'Nothing to send yet',
      message: 'Choose a location in Plan and your watch will follow it.',
    },
    failed: {
      title: 'Could not sync',
      message:
        'Your watch still shows the last location it received. Try again in a moment.',
    },
  },
  events: {
    sunrise: 'Sunrise',
    sunset: 'Sunset',
    golden: '$t(common.lightPhases.golden)',
    blue: '$t(common.lightPhases.blue)',
    core: 'Milky Way',
  },
  startsIn: '{{name}} in',
  inProgress: '{{name}} now',
  leftUntil: 'left, until {{time}}',
  today: 'Today',
  tomorrow: 'Tomorrow',
  none: 'None',
  next24Hours: 'Next 24 hours',
  moonLit: '{{illumination}} lit',
  ringSummary: 'Light over the next 24 hours. Now: {{phase}}.',
  coreNotVisible: 'Not visible',
  noCoreReasons: {
    noDarkness: 'No full darkness',
    coreTooLow: 'Too low from here',
    outOfSeason: 'Not up in the dark',
    moonlight: 'Moon too bright',
  },
  outOfSync: '{{name}}, not in sync with your phone',
  sync: {
    neverSynced: {
      title: 'Open Duskarc on your phone',
      message: 'Choose a location there to see it here.',
    },
    unreadable: {
      title: 'Could not sync',
      message: 'Open Duskarc on your phone to try again.',
    },
    newerVersion: {
      title: 'Update needed',
      message: 'Update Duskarc on this watch to sync again.',
    },
  },
} as const;
