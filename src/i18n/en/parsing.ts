export const parsing = {
  empty: 'Enter a value.',
  tooLong: 'Too long. Use up to {{maxLength}} characters.',
  notPositive: 'Must be more than 0.',
  negative: 'Must be 0 or more.',

  invalidNumber: 'Enter a number, like 24 or 2.5.',
  invalidInteger: 'Enter a whole number.',
  ambiguousNumber: 'Could be {{thousands}} or {{decimal}}. Type one of them.',
  unexpectedUnit: 'Enter just the number.',
  unknownUnit: 'Enter the value in {{unit}}.',

  invalidShutter: 'Enter a time, like 1/60, 30s or 2m.',
  invalidDuration: 'Enter a time, like 30s, 2m or 1h30m.',
  ambiguousColon: 'A colon is unclear. Use 1m30s, 1h30m or 1/30.',
  bulb: 'Bulb has no set time. Enter one, like 2m.',

  invalidAperture: 'Enter f/{{min}} to f/{{max}}.',
  zoomAperture: 'That is a zoom’s range. Enter one f-number.',
  tStop: 'That is a T-stop. Enter the f-number.',
  invalidIso: 'Enter an ISO, like 3200.',

  invalidLength: 'Enter a length, like 3.5 m or 10 ft.',
  infiniteDistance: 'For infinity, enter a far distance, like 10 km.',

  invalidAngle: 'Enter degrees, like 12.5 or 12°30′.',
  minutesOutOfRange: 'Minutes and seconds must be under 60.',

  latitudeOutOfRange: 'Latitude must be from −90 to 90.',
  longitudeOutOfRange: 'Longitude must be from −180 to 180.',
  notLatitude: 'That is a longitude. Latitude is N or S.',
  notLongitude: 'That is a latitude. Longitude is E or W.',
  ambiguousHemisphere: 'O can mean east or west. Use E or W.',
  ambiguousSecondLetter: 'S can mean seconds or south. Start with N or S.',
  signConflict: 'The sign and {{hemisphere}} disagree. Remove one.',

  invalidCoordinates: 'Enter latitude and longitude, like 48.5, 11.25.',
  singleCoordinate: 'That is one value. Enter latitude and longitude.',
  ambiguousComma: 'One number or two? Put a space between two.',
  ambiguousSplit: 'Unclear where latitude ends. Put a semicolon after it.',
  ambiguousOrder: 'Longitude may be first here. Add N or S and E or W.',
  threeNumbers: 'Three numbers. Enter only latitude, then longitude.',
  swappedCoordinates: 'Latitude must be from −90 to 90. Put it first.',
  sameAxis: 'Enter one N or S value and one E or W value.',
  what3words: 'what3words isn’t supported. Use latitude and longitude.',
  plusCode: 'Plus codes aren’t supported. Use latitude and longitude.',
  utm: 'UTM isn’t supported. Use latitude and longitude.',
  mgrs: 'MGRS isn’t supported. Use latitude and longitude.',

  shortLink: 'Short links hold no coordinates. Open it and copy them.',
  routeLink: 'That link is a route. Share one place instead.',
  unreadableLink: 'Can’t read a position in that link. Copy the coordinates.',
  multipleLinks: 'Several links. Paste only one.',
} as const;
