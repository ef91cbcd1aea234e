import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Cloud, Palm, Sun } from './scene-shapes';

const TRIM_COLOR = '#FFF4E2';
const OPENING_COLOR = '#3D1F28';
const WINDOW_X_POSITIONS = [124, 158, 268, 302];

function createBattlementPath(x: number, y: number, merlonCount: number): string {
  return `M${x} 216V${y}${'h9v7h7v-7'.repeat(merlonCount - 1)}h9V216Z`;
}

export function HistoryScene(): ReactElement {
  return (
    <>
      <Sun x={306} y={112} />
      <Cloud x={104} y={96} scale={0.8} />
      <Path d="M0 150c50-26 100-24 160-12s150-14 230 4v80H0Z" fill="#5E8C86" />
      <Path d="M0 184c80-22 260-26 390-8v60H0Z" fill="#3C7265" />
      <Path d={createBattlementPath(103, 152, 15)} fill="#B23A36" />
      <Path d={createBattlementPath(191, 92, 4)} fill="#CF4E41" />
      <Path d="M103 168h88M248 168h88M191 108h57M191 156h57" stroke={TRIM_COLOR} strokeWidth="2.5" />
      <Circle cx="219.5" cy="132" r="13" fill={TRIM_COLOR} />
      <Path
        d="M219.5 124v8l6 3M219.5 99V66"
        stroke={OPENING_COLOR}
        strokeWidth="1.6"
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M220 66l22 6-22 7Z" fill={TRIM_COLOR} />
      <Path
        d="M206 216v-28a13.5 13.5 0 0 1 27 0v28Z"
        fill={OPENING_COLOR}
        stroke={TRIM_COLOR}
        strokeWidth="2.5"
      />
      {WINDOW_X_POSITIONS.map((x) => (
        <Path
          key={x}
          d={`M${x} 200v-13a6.5 6.5 0 0 1 13 0v13Z`}
          fill={OPENING_COLOR}
          stroke={TRIM_COLOR}
          strokeWidth="2"
        />
      ))}
      <Palm x={50} y={134} scale={0.66} leafColor="#17493F" />
      <Palm x={362} y={152} scale={0.52} leafColor="#17493F" />
      <Rect y="213" width="390" height="37" fill="#24584A" />
    </>
  );
}
