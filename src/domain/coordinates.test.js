import { formatCoordinates, parseCoordinates } from './coordinates.js';

describe('parseCoordinates', () => {
  it.each([
    '50.4375, 5.975',
    '50.4375,5.975',
    ' 50.4375 5.975\n',
    '50.4375\t5.975',
    '(50.4375, 5.975)',
    '+50.4375°, +5.975°',
    '50,4375; 5,975',
    '50,4375, 5,975',
    '50,4375 5,975',
    '50,4375,5,975',
    '50.4375° N, 5.975° E',
    '50,43750° N, 5,97500° E',
    '50.4375N 5.975E',
    'N50.4375 E5.975',
    '5.975°E 50.4375°N',
    `50°26'15"N 5°58'30"E`,
    `50°26'15.0"N 5°58'30.0"E`,
    `50°26'15" 5°58'30"`,
    '50°26′15″N 5°58′30″E',
    '50° 26’ 15” n, 5° 58’ 30” e',
    '50 26 15 N 5 58 30 E',
    'N 50° 26.250 E 005° 58.500',
    'Latitude: 50.4375, Longitude: 5.975',
    'lat=50.4375 lng=5.975',
    'geo:50.4375,5.975?z=15',
    'https://www.google.com/maps/@50.4375,5.975,15z',
    'https://www.google.com/maps/place/Spa/@50.1,5.1,12z/data=!4m6!8m2!3d50.4375!4d5.975',
    'https://www.google.com/maps/search/?api=1&query=50.4375%2C5.975',
    'https://maps.apple.com/?ll=50.4375,5.975&q=Dropped%20Pin',
    'https://www.openstreetmap.org/?mlat=50.4375&mlon=5.975#map=12/50.1/5.1',
    'https://www.openstreetmap.org/#map=15/50.4375/5.975',
  ])('reads %j', text => {
    expect(parseCoordinates(text)).toEqual({ latitude: 50.4375, longitude: 5.975 });
  });

  it.each(['-23.7, -46.7', '−23.7 −46.7', `23°42'S 46°42'W`, `-23°42' -46°42'`, 'S 23,7 W 46,7'])(
    'reads the southern and western hemispheres in %j',
    text => {
      expect(parseCoordinates(text)).toEqual({ latitude: -23.7, longitude: -46.7 });
    },
  );

  it.each([
    ['one number', '50.4375'],
    ['one number with a decimal comma', '50,43'],
    ['a latitude past 90', '144.97, -37.85'],
    ['minutes past 59', `50°61'N 5°58'E`],
    ['two latitudes', '50.4N 5.9S'],
    ['O, which is east in German and west in French', '50.4 N 5.9 O'],
    ['an address', 'Route du Circuit 55, 4970 Stavelot'],
    ['a short link', 'https://maps.app.goo.gl/Ab12Cd34'],
    ['empty text', ''],
  ])('returns null for %s', (_, text) => {
    expect(parseCoordinates(text)).toBeNull();
  });
});

it('formats coordinates to six decimal places', () => {
  expect(formatCoordinates({ latitude: 50.43721234, longitude: -5.9 })).toBe('50.437212, -5.9');
});
