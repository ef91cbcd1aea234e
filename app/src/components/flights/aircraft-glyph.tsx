import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const AIRCRAFT_PATH =
  'M12 1.2c.95 0 1.55 1.5 1.55 3v4.6l8.25 5.1v2.1l-8.25-2.5v4.9l2.45 1.9V22L12 20.9 8 22v-1.7l2.45-1.9v-4.9L2.2 16v-2.1l8.25-5.1V4.2c0-1.5.6-3 1.55-3Z';

interface AircraftGlyphProps {
  size: number;
  headingDeg: number;
  color: string;
  outlineColor?: string;
}

/** An aircraft seen from above, pointing at `headingDeg` clockwise from the top. */
export function AircraftGlyph({ size, headingDeg, color, outlineColor }: AircraftGlyphProps): ReactElement {
  return (
    <View style={{ transform: [{ rotate: `${headingDeg}deg` }] }}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        {outlineColor && (
          <Path
            d={AIRCRAFT_PATH}
            fill={outlineColor}
            stroke={outlineColor}
            strokeWidth={1.8}
            strokeLinejoin="round"
          />
        )}
        <Path d={AIRCRAFT_PATH} fill={color} />
      </Svg>
    </View>
  );
}
