import { Platform } from 'react-native';

import { createMapsUrl } from './maps-url';

it('encodes an address as one query value', () => {
  expect(createMapsUrl({ address: ' 5 Main St #2 & Bay? ' })).toBe(
    Platform.select({
      ios: 'https://maps.apple.com/?q=5%20Main%20St%20%232%20%26%20Bay%3F',
      android: 'geo:0,0?q=5%20Main%20St%20%232%20%26%20Bay%3F',
    }),
  );
});

it('encodes parentheses in the name of a pin', () => {
  expect(createMapsUrl({ coordinates: { lat: 18.3, lon: -64.9 }, name: 'Fort (ruin)' })).toBe(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=18.3,-64.9&q=Fort%20%28ruin%29',
      android: 'geo:0,0?q=18.3,-64.9(Fort%20%28ruin%29)',
    }),
  );
});
