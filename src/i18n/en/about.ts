export const about = {
  title: 'About',
  appName: 'Duskarc',
  version: 'Version {{version}}',
  tagline:
    'The sun, moon and Milky Way for any place and date, without a signal.',
  light: {
    title: 'How the light is defined',
    intro: 'By the true altitude of the sun’s centre.',
    ranges: {
      day: 'Above 6°',
      golden: '6° to −4°',
      blue: '−4° to −6°',
      nautical: '−6° to −12°',
      astronomical: '−12° to −18°',
      dark: 'Below −18°',
    },
  },
  times: {
    title: 'How times are defined',
    points: [
      'The sun and moon rise and set when their top edge touches a level horizon, allowing for refraction. Hills and your elevation are not taken into account.',
      'Times are in the time zone of the place, with daylight saving, and are rounded to the nearest minute.',
      'Directions run clockwise from true north. Altitudes above the horizon are shown as you would see them.',
      'A night runs from noon to noon and is named after its evening.',
    ],
  },
  score: {
    title: 'How the score is defined',
    maxPoints: 'Up to {{points}}',
    parts: {
      visibility: {
        name: 'Core time',
        rule: 'The share of darkness in which the core is more than 5° high and the moon is down or less than 10% lit.',
      },
      moon: {
        name: 'Moon-free',
        rule: 'The share of darkness in which the moon is down or less than 10% lit.',
      },
      height: {
        name: 'Core height',
        rule: 'The core’s highest altitude during darkness, with full points from 30°.',
      },
    },
    note: 'A night without a dark sky scores 0. A very short night can score high, so the best nights are ranked by how long the core is visible. Cloud and light pollution are not counted.',
  },
  privacy: {
    title: 'What stays on your device',
    points: [
      'Your places, saved shots, camera profiles, calculations and settings are stored on this device and in any backup that you make of it. Duskarc has no account and no server.',
      'Your position, compass and camera are used on the device. The camera picture is never recorded.',
      'Ads are built into the app and track nothing.',
      'The map comes from Google, which sees the area that you view. Your app store handles the purchase.',
      'A paired Wear OS watch receives the active location. A shot goes elsewhere only when you share it or add it to your calendar.',
    ],
  },
  credits: {
    title: 'Data and credits',
    entries: [
      {
        subject: 'Sun, moon and eclipses',
        source: 'Astronomy Engine, ©\u00a02019–2023 Don Cross. MIT License.',
      },
      {
        subject: 'Time zone boundaries',
        source:
          '©\u00a0OpenStreetMap contributors, compiled by Timezone Boundary Builder and available under the Open Database License (ODbL): openstreetmap.org/copyright. Read with geo-tz and browser-geo-tz, ©\u00a02016 Evan Siroky and Kevin Wang, MIT License.',
      },
      {
        subject: 'Time zone rules',
        source:
          'The IANA Time Zone Database, in the public domain. Read with Moment Timezone, ©\u00a0JS Foundation and other contributors, MIT License.',
      },
      {
        subject: 'Stars',
        source:
          'XHIP: An Extended Hipparcos Compilation, by Anderson and Francis (2012). From d3-celestial, ©\u00a02015 Olaf Frohn, BSD 3-Clause License.',
      },
      {
        subject: 'Magnetic declination',
        source:
          'The World Magnetic Model 2025, by NOAA NCEI and the British Geological Survey. Calculated with magvar, ©\u00a02025 Darren Yeates, MIT License.',
      },
      {
        subject: 'Meteor showers',
        source:
          'Peaks, radiants and rates from the International Meteor Organization.',
      },
      {
        subject: 'Typeface',
        source:
          'Inter, ©\u00a02020 The Inter Project Authors. SIL Open Font License 1.1.',
      },
      {
        subject: 'Icons',
        source: 'Material Design Icons, by Pictogrammers. Apache License 2.0.',
      },
    ],
  },
  licenses: {
    title: 'Open-source licences',
    subtitle: 'Copyright notices and licence texts',
    noText:
      'Published under the {{license}} licence, without a licence file of its own.',
  },
} as const;
