import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

const FROND_ANGLES_DEG = [-62, -22, 16, 52];
const FROND_PATH = 'M0 0C12-16 36-16 52 4 36-4 16-5 0 0Z';

interface ShapeProps {
  x: number;
  y: number;
  scale?: number;
}

export function Sun({ x, y, scale = 1 }: ShapeProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill="#FFEBB5">
      <Circle r="38" opacity={0.22} />
      <Circle r="22" />
    </G>
  );
}

export function Cloud({ x, y, scale = 1 }: ShapeProps): ReactElement {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0 0a8 8 0 0 1 8-9 13 13 0 0 1 25-4 9 9 0 0 1 13 6 6 6 0 0 1 8 7Z"
      fill="#FFFFFF"
      opacity={0.7}
    />
  );
}

/** `x` and `y` locate the crown. */
export function Palm({
  x,
  y,
  scale = 1,
  leafColor = '#0C6B55',
  trunkColor = '#7A5438',
}: ShapeProps & { leafColor?: string; trunkColor?: string }): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M-2 0C10 36 16 80 12 130h11C24 80 16 34 3-1Z" fill={trunkColor} />
      {FROND_ANGLES_DEG.map((angleDeg) => (
        <G key={angleDeg} fill={leafColor}>
          <Path d={FROND_PATH} transform={`rotate(${angleDeg})`} />
          <Path d={FROND_PATH} transform={`scale(-1 1) rotate(${angleDeg - 8})`} />
        </G>
      ))}
    </G>
  );
}

export function Sailboat({ x, y, scale = 1 }: ShapeProps): ReactElement {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M-12 0h24l-4 5h-17ZM1-2v-26l11 26ZM-1-2v-20l-9 20Z"
      fill="#FFFFFF"
    />
  );
}
