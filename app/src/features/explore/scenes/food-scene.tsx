import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Palm, Sun } from './scene-shapes';

const SILHOUETTE_COLOR = '#2B1740';
const BULB_POSITIONS = [
  { x: 109, y: 70 },
  { x: 148, y: 83 },
  { x: 188, y: 91 },
  { x: 228, y: 94 },
  { x: 268, y: 91 },
  { x: 308, y: 83 },
  { x: 349, y: 69 },
];

export function FoodScene(): ReactElement {
  return (
    <>
      <Sun x={110} y={160} scale={1.15} />
      <Path d="M170 170c50-6 80-30 130-28s64 10 90 6v22Z" fill="#8A3F72" />
      <Rect y="168" width="390" height="82" fill="#B04F78" />
      <Path d="M82 175h56M92 183h36M100 191h20" stroke="#FFD79A" strokeWidth="2.5" strokeLinecap="round" />
      <Path d="M0 4 70 47Q226 134 390 46" stroke={SILHOUETTE_COLOR} strokeWidth="1.2" fill="none" />
      {BULB_POSITIONS.map(({ x, y }) => (
        <G key={x} fill="#FFE9A8">
          <Circle cx={x} cy={y} r="9" opacity={0.25} />
          <Circle cx={x} cy={y} r="4" />
        </G>
      ))}
      <Palm x={24} y={132} scale={0.75} leafColor={SILHOUETTE_COLOR} trunkColor={SILHOUETTE_COLOR} />
      <Rect y="214" width="390" height="36" fill={SILHOUETTE_COLOR} />
      <Path
        d="M270 184v32M204 158l6 36h22v22M210 194l-4 22M336 158l-6 36h-22v22M330 194l4 22"
        stroke={SILHOUETTE_COLOR}
        strokeWidth="4.5"
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Path d="M232 174h76l4 14h-84Z" fill="#FFF4E2" />
      <Path d="M263 174v-20l4-6v-9h5v9l4 6v20Z" fill={SILHOUETTE_COLOR} />
      <Path
        d="M239 155h14c0 7-3 9-6 10v7h4v2h-10v-2h4v-7c-3-1-6-3-6-10ZM286 155h14c0 7-3 9-6 10v7h4v2h-10v-2h4v-7c-3-1-6-3-6-10Z"
        fill="#FFE9A8"
      />
    </>
  );
}
