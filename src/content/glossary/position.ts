export const POSITION_ENTRIES = {
  alignment: {
    term: 'Alignment',
    definition:
      'A moment when the sun, moon or core stands at a chosen point in the sky, such as just above a tower, as seen from your camera.',
    related: ['landmark', 'tolerance', 'apparent-size'],
  },
  altitude: {
    term: 'Altitude',
    aliases: ['height', 'apparent altitude'],
    definition:
      'The angle of something above the horizon, from 0° at the horizon to 90° overhead. It is negative below the horizon. A fist at arm’s length covers about 10°.',
    related: ['azimuth', 'refraction', 'elevation'],
  },
  'augmented-view': {
    term: 'Augmented view',
    aliases: ['AR', 'augmented reality', 'motion sensors'],
    definition:
      'The live camera picture with the sun, moon and core drawn over it. The motion sensors and the compass tell Duskarc where the camera is pointing.',
    related: ['compass-calibration', 'field-of-view'],
  },
  azimuth: {
    term: 'Azimuth',
    aliases: ['direction'],
    definition:
      'The direction of something in the sky, in degrees clockwise from true north: 90° is east, 180° south and 270° west.',
    related: ['altitude', 'bearing', 'true-north'],
  },
  bearing: {
    term: 'Bearing',
    aliases: ['compass point'],
    definition:
      'The direction from you to a landmark, or to the point where something rises or sets. It is given in degrees from true north or as a compass point such as SSE.',
    related: ['azimuth', 'heading'],
  },
  'compass-calibration': {
    term: 'Compass calibration',
    aliases: ['compass offset', 'magnetometer'],
    definition:
      'Correcting a device’s compass by moving it in a figure of eight, away from cars, tripods and magnets. In the Sky view you can remove any remaining offset by lining up on the moon or a bright star.',
    related: ['heading', 'magnetic-declination', 'augmented-view'],
  },
  coordinates: {
    term: 'Coordinates',
    aliases: ['decimal degrees', 'DMS'],
    definition:
      'The latitude and longitude of a place, in that order. Decimal degrees (48.5) and degrees, minutes and seconds (48°30′00″) say the same thing.',
    related: ['latitude', 'longitude', 'grid-reference'],
  },
  dial: {
    term: 'Dial',
    aliases: ['compass dial'],
    definition:
      'The whole sky drawn as a flat disc. The rim is the horizon, the centre is straight overhead, and the angle around it is the azimuth.',
    related: ['azimuth', 'altitude', 'sky-map'],
  },
  'earth-curvature': {
    term: 'Earth’s curvature',
    definition:
      'The way that the ground falls away with distance, so that a far landmark looks lower. With refraction, the drop is about 7 m (22 ft) at 10 km (6 mi), and four times as much at twice the distance.',
    related: ['refraction', 'landmark'],
  },
  elevation: {
    term: 'Elevation',
    definition:
      'The height of a place above sea level. It does not change Duskarc’s rise and set times, which assume a level horizon.',
    related: ['altitude', 'horizon'],
  },
  gps: {
    term: 'GPS',
    aliases: ['GPS accuracy', 'approximate position'],
    definition:
      'Positioning by satellite, which works without a phone signal. Duskarc calls a position approximate when it may be more than 500 m (1640 ft) out.',
    related: ['coordinates'],
  },
  'grid-reference': {
    term: 'Grid reference',
    aliases: ['UTM', 'MGRS', 'plus code', 'what3words'],
    definition:
      'A code that names a square on a map. Duskarc does not read these, so convert one to latitude and longitude in the app that it came from.',
    related: ['coordinates'],
  },
  heading: {
    term: 'Heading',
    definition:
      'The direction in which your device is pointing, according to its compass.',
    related: ['bearing', 'compass-calibration'],
  },
  horizon: {
    term: 'Horizon',
    definition:
      'The level circle around you at an altitude of 0°. Hills that stand above it make things appear later and disappear sooner than the listed times.',
    related: ['altitude', 'sunrise-and-sunset'],
  },
  landmark: {
    term: 'Landmark',
    aliases: ['target'],
    definition:
      'A summit, building or other feature that you want to line up with something in the sky. Its position and its height above the camera give the direction and altitude to search for.',
    related: ['alignment', 'bearing', 'earth-curvature'],
  },
  latitude: {
    term: 'Latitude',
    aliases: ['hemisphere'],
    definition:
      'How far north or south of the equator a place is, from 0° to 90°. South is written with an S or a minus sign.',
    related: ['longitude', 'coordinates'],
  },
  longitude: {
    term: 'Longitude',
    definition:
      'How far east or west of Greenwich a place is, from 0° to 180°. West is written with a W or a minus sign.',
    related: ['latitude', 'coordinates'],
  },
  'magnetic-declination': {
    term: 'Magnetic declination',
    aliases: ['magnetic north', 'variation'],
    definition:
      'The angle between true north and where a compass needle points, which depends on the place and the year. The Sky view corrects for it. With a hand compass you must do so yourself.',
    related: ['true-north', 'compass-calibration'],
  },
  meridian: {
    term: 'Meridian',
    definition:
      'The line across the sky from due north, through the zenith, to due south.',
    related: ['transit', 'zenith'],
  },
  refraction: {
    term: 'Refraction',
    aliases: ['terrestrial refraction'],
    definition:
      'The bending of light by the air, which lifts everything near the horizon. It raises a setting sun by a little more than its own width, and a distant summit slightly. Unusual weather changes the amount.',
    related: ['altitude', 'earth-curvature'],
  },
  'side-step': {
    term: 'Side step',
    definition:
      'How far to move the camera left or right to put the sun, moon or core exactly over a landmark. At 1 km (0.6 mi) from the landmark, 9 m (30 ft) shifts it by one width of the moon.',
    related: ['alignment', 'landmark', 'tolerance'],
  },
  'sky-map': {
    term: 'Sky map',
    aliases: ['crosshair'],
    definition:
      'A drawing of the sky for any place and time, which needs no camera. The crosshair in the middle marks the direction and altitude that you are looking at.',
    related: ['augmented-view', 'lens-frame', 'dial'],
  },
  'time-scrubber': {
    term: 'Time scrubber',
    aliases: ['timeline'],
    definition:
      'The strip at the bottom of Plan and Sky that shows the light and the altitudes of the sun, moon and core. Drag it slowly to move by minutes, or quickly to move by hours.',
    related: ['altitude', 'time-zone'],
  },
  'time-zone': {
    term: 'Time zone',
    aliases: ['daylight saving', 'summer time'],
    definition:
      'A region that shares one clock time, including any change for daylight saving. Duskarc shows times in the zone of the place that you are planning for, wherever your device is.',
    related: ['utc', 'solar-noon'],
  },
  tolerance: {
    term: 'Tolerance',
    aliases: ['miss'],
    definition:
      'How far from the target, in degrees, the sun, moon or core may pass and still count as an alignment. One degree is about two widths of the moon.',
    related: ['alignment', 'apparent-size'],
  },
  transit: {
    term: 'Transit',
    aliases: ['culmination'],
    definition:
      'The moment when the sun, moon or core crosses the meridian and stands highest, about halfway between its rise and its set.',
    related: ['meridian', 'solar-noon', 'peak-altitude'],
  },
  'true-north': {
    term: 'True north',
    definition:
      'The direction of the geographic North Pole. Every direction in Duskarc is measured from it.',
    related: ['magnetic-declination', 'azimuth'],
  },
  utc: {
    term: 'UTC',
    aliases: ['UTC offset', 'Coordinated Universal Time'],
    definition:
      'The world’s reference time. An offset such as UTC−6 means that local clocks are six hours behind it.',
    related: ['time-zone'],
  },
  zenith: {
    term: 'Zenith',
    definition: 'The point straight overhead, at an altitude of 90°.',
    related: ['altitude', 'meridian'],
  },
} as const;
