export const common = {
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  dismiss: 'Dismiss',
  loading: 'Loading',
  openSettings: 'Open settings',
  retry: 'Try again',
  save: 'Save',
  undo: 'Undo',
  redMode: 'Red mode',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  previousYear: 'Previous year',
  nextYear: 'Next year',
  tabs: {
    index: 'Plan',
    sky: 'Sky',
    calendar: 'Calendar',
    tools: 'Tools',
    more: 'More',
  },
  bodies: { sun: 'Sun', moon: 'Moon', core: 'Core' },
  lightPhases: {
    day: 'Daylight',
    golden: 'Golden hour',
    blue: 'Blue hour',
    nautical: 'Nautical twilight',
    astronomical: 'Astronomical twilight',
    dark: 'Dark sky',
  },
  moonPhases: {
    new: 'New moon',
    waxingCrescent: 'Waxing crescent',
    firstQuarter: 'First quarter',
    waxingGibbous: 'Waxing gibbous',
    full: 'Full moon',
    waningGibbous: 'Waning gibbous',
    lastQuarter: 'Last quarter',
    waningCrescent: 'Waning crescent',
  },
  currentPosition: 'Current position',
  changeLocation: 'Change location, {{name}}',
  approximate: 'approximate',
  noLocation: {
    title: 'Add a location to start planning.',
    message:
      'Duskarc works out the sun, moon and Milky Way for any place on Earth, without a signal.',
    add: 'Add a location',
    useGps: 'Use current position',
    chooseSaved: 'Choose a saved place',
  },
  gps: {
    waitingTitle: 'Finding your position…',
    waitingMessage:
      'Without a signal this can take a minute. It helps to have open sky overhead.',
    failedTitle: 'No GPS position',
    failedMessage:
      'Check that location is switched on and that the sky is in view, or add a location yourself.',
    noTimezoneTitle: 'No time zone for your position',
    noTimezoneMessage:
      'GPS found you, but the built-in time zone map could not be read. Free up some storage and try again, or add a location yourself.',
    denied: 'Location access is off, so Duskarc uses saved places only.',
    enterCoordinates: 'Enter coordinates',
    staleLocating:
      'These times are for your position {{age}} ago. Finding a new one…',
    staleFailed:
      'No new GPS position. These times are for where you were {{age}} ago.',
    staleNoTimezone:
      'The time zone of your new position could not be read. These times are for where you were {{age}} ago.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved places and settings are safe.',
  },
  notFound: {
    title: 'Nothing here',
    message: 'This link does not lead anywhere in Duskarc.',
    action: 'Go to Plan',
  },
  storage: {
    names: {
      calculatorInputs: 'calculator values',
      cameraProfiles: 'camera profiles',
      history: 'recent calculations',
      location: 'location settings',
      places: 'saved places',
      settings: 'settings',
      shots: 'saved shots',
      sky: 'sky view settings',
      watch: 'watch settings',
    },
    readFailed:
      'Your {{name}} could not be loaded. Nothing was erased, but changes cannot be saved yet.',
    writeFailed:
      'Changes to your {{name}} could not be saved. Free up some storage and try again.',
    corrupt:
      'Some of your {{name}} could not be read. A copy of the damaged data was kept.',
    newerVersion:
      'Your {{name}} come from a newer Duskarc. Update the app to open or change them.',
  },
} as const;
