import { expectCoordinates, expectError } from '../../../../test/parse-result';
import { parseCoordinates } from '.';

describe('parseCoordinates with a link', () => {
  it.each([
    'geo:48.5,11.25,520;u=35',
    'GEO: 48.5, 11.25',
    'google.de/maps/@48.5,11.25,15z',
    'https://maps.google.com/?q=loc:48.5+11.25',
    'https://maps.google.com/?q=48.5, 11.25',
    'https://www.google.com/maps/search/?api=1&query=48.5%2C11.25',
    'https://www.google.com/maps/search/48.5,+11.25?entry=tts',
    'https://www.google.com/maps/place/Caf%E9/@48.5,11.25,15z',
    'https://www.google.com/maps/place/82467/@48.5,11.25,15z',
    'https://www.google.com/maps/dir/?api=1&destination=48.5,11.25',
    'https://consent.google.com/m?continue=https://www.google.com/maps?q%3D48.5%252C11.25&gl=DE',
    'https://maps.apple.com/?address=12%20Main%20St&ll=48.5,11.25&q=Dropped%20Pin',
    'https://www.bing.com/maps?cp=48.5%7E11.25&lvl=11.0',
    'https://waze.com/ul?ll=48.5%2C11.25',
    'https://example.com/#zoom=4&lon=11.25&lat=48.5',
  ])('reads %s', (text) => {
    expectCoordinates(parseCoordinates(text), 48.5, 11.25);
  });

  it.each([
    'geo:1.5,2.5?q=-24.5,-69.25(Camp)',
    'https://maps.google.com/?ll=1.5,2.5&q=Camp@-24.5,-69.25',
    "https://www.google.com/maps/place/24%C2%B030'00.0%22S+69%C2%B015'00.0%22W/@1.5,2.5,17z",
    'https://www.google.com/maps/place/Camp/@1.5,2.5,9z/data=!4m9!1m3!8m2!3d3.5!4d4.5!3m5!8m2!3d-24.5!4d-69.25!16s%2Fg%2F1?entry=ttu',
    'https://www.google.com/maps/dir//-24.5,-69.25/@1.5,2.5,9z',
    'https://maps.apple.com/place?center=1.5,2.5&coordinate=-24.5%2C-69.25&name=Camp',
    'https://www.openstreetmap.org/?mlon=-69.25&mlat=-24.5#map=9/1.5/2.5',
    'https://www.openstreetmap.org/query?lat=-24.5&lon=-69.25#map=9/1.5/2.5',
    'https://www.bing.com/maps?cp=1.5~2.5&sp=point.-24.5_-69.25_Camp',
  ])('prefers the pin to the viewport in %s', (text) => {
    expectCoordinates(parseCoordinates(text), -24.5, -69.25);
  });

  it.each([
    'Car park 2, 5 am\nhttps://maps.apple.com/?ll=48.5,11.25',
    'Meet here (https://maps.google.com/?q=48.5,11.25).',
    'https://maps.google.com/?q=48.5,11.25, 5 am',
    '48.5, 11.25\nhttps://maps.app.goo.gl/example',
    'Here:https://maps.google.com/?q=48.5,11.25',
  ])('finds the position in the shared text %j', (text) => {
    expectCoordinates(parseCoordinates(text), 48.5, 11.25);
  });

  it('reads two integers in a link as a pair', () => {
    expectCoordinates(
      parseCoordinates('https://maps.google.com/?q=48,11'),
      48,
      11,
    );
  });

  it.each([
    ['Lake 2, 5 am https://maps.app.goo.gl/a1b2', 'Short link'],
    ['https://osm.org/go/0JA4b--', 'Short link'],
    ['https://maps.apple/p/a1b2', 'Short link'],
    ['https://w3w.co/one.two.three', 'what3words'],
    ['https://plus.codes/8FWHG722+22', 'Plus code'],
    ['https://www.google.com/maps/dir/Munich/Lake/@48.4,11.1,9z', 'route'],
    ['geo:0,0?q=12+Main+Street', 'in that link'],
    ['https://yandex.com/maps/?ll=11.25,48.5', 'in that link'],
    ['https://maps.apple.com/?q=Lake&sll=48.5,11.25', 'in that link'],
    ['https://maps.google.com/?q=95.5,11.25&ll=48.4,11.1', '−90 to 90'],
    ['geo:1.5,2.5 geo:3.5,4.5', 'Several links'],
  ])('rejects %j with %j', (text, expectedText) => {
    expectError(parseCoordinates(text), expectedText);
  });
});
