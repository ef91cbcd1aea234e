import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { Cloud, Sailboat, Sun } from './scene-shapes';

const CABLE_COLOR = '#173A4D';

function CableCar({ x, y, color }: { x: number; y: number; color: string }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect x="-1" width="2" height="12" fill={CABLE_COLOR} />
      <Rect x="-13" y="11" width="26" height="25" rx="7" fill={color} />
      <Path d="M-9 16h8v9h-8ZM1 16h8v9H1Z" fill="#EAF8FC" />
    </G>
  );
}

export function SightsScene(): ReactElement {
  return (
    <>
      <Sun x={112} y={104} scale={0.85} />
      <Cloud x={120} y={122} />
      <Cloud x={206} y={76} scale={0.7} />
      <Path d="M0 168c20-14 40-16 66 0ZM84 168c26-22 60-24 104 0Z" fill="#7DB9C4" />
      <Rect y="167" width="390" height="83" fill="#1C9CC0" />
      <Sailboat x={56} y={186} scale={0.8} />
      <Sailboat x={112} y={178} scale={0.5} />
      <Path d="M96 218c90-16 134-72 184-92s70-30 110-30v154H96Z" fill="#4DAE7B" />
      <Path d="M60 226c80-10 130-44 190-48s90-34 140-40v112H60Z" fill="#248A64" />
      <Path d="M0 208c50-8 90 10 160 8s150-30 230-22v56H0Z" fill="#12644E" />
      <Path d="M30 228 390 58M352 76v28" stroke={CABLE_COLOR} strokeWidth="1.6" fill="none" />
      <CableCar x={208} y={144} color="#FFC247" />
      <CableCar x={284} y={108} color="#F2674F" />
    </>
  );
}
