import type { ClockReading } from '@airport/domain/cities';
import type { ReactElement } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';

import { darkColors, lightColors } from '../../theme/colors';

const VIEW_BOX_SIZE = 48;
const CENTER = VIEW_BOX_SIZE / 2;

/** The colors tell day from night in the city, so they do not follow the theme. */
const FACE_COLORS = {
  day: { dial: lightColors.warningSoft, hands: lightColors.text, pivot: lightColors.warning },
  night: { dial: darkColors.infoSoft, hands: darkColors.text, pivot: darkColors.warning },
};

export function ClockFace({ reading, size }: { reading: ClockReading; size: number }): ReactElement {
  const { dial, hands, pivot } = FACE_COLORS[reading.isDaytime ? 'day' : 'night'];
  const hour = Number(reading.localDateTime.slice(11, 13));
  const minute = Number(reading.localDateTime.slice(14, 16));

  function renderHand(angleDeg: number, length: number, width: number): ReactElement {
    return (
      <Line
        x1={CENTER}
        y1={CENTER}
        x2={CENTER}
        y2={CENTER - length}
        stroke={hands}
        strokeWidth={width}
        strokeLinecap="round"
        transform={`rotate(${angleDeg} ${CENTER} ${CENTER})`}
      />
    );
  }

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`} aria-hidden>
      <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={dial} />
      {renderHand(hour * 30 + minute / 2, 11, 3)}
      {renderHand(minute * 6, 17, 2)}
      <Circle cx={CENTER} cy={CENTER} r={2.5} fill={pivot} />
    </Svg>
  );
}
