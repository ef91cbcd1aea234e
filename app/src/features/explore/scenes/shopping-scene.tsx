import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { Cloud, Palm } from './scene-shapes';

const STOREFRONTS = [
  { x: -14, top: 142, wallColor: '#8FD8D0', trimColor: '#147D86' },
  { x: 70, top: 126, wallColor: '#FFD978', trimColor: '#1F7A5A' },
  { x: 154, top: 138, wallColor: '#F9A8A0', trimColor: '#6B46C1' },
  { x: 238, top: 118, wallColor: '#FFF4E2', trimColor: '#D9534A' },
  { x: 322, top: 136, wallColor: '#A9C8F5', trimColor: '#27559E' },
];

function Storefront({ x, top, wallColor, trimColor }: (typeof STOREFRONTS)[number]): ReactElement {
  return (
    <G transform={`translate(${x} 0)`}>
      <Rect y={top} width="84" height={216 - top} fill={wallColor} />
      <Path d={`M-2 ${top}l14-15h60l14 15Z`} fill="#C2453E" />
      <Path d={`M12 ${top + 9}h12v16H12ZM36 ${top + 9}h12v16H36ZM60 ${top + 9}h12v16H60Z`} fill={trimColor} />
      <Path d="M13 216v-18a11 11 0 0 1 22 0v18ZM49 216v-18a11 11 0 0 1 22 0v18Z" fill="#3A2C5E" />
      <Rect x="6" y="173" width="72" height="10" rx="3" fill={trimColor} />
      <Path d="M14 173h8v10h-8ZM30 173h8v10h-8ZM46 173h8v10h-8ZM62 173h8v10h-8Z" fill="#FFFFFF" />
    </G>
  );
}

export function ShoppingScene(): ReactElement {
  return (
    <>
      <Cloud x={96} y={82} scale={0.8} />
      <Cloud x={296} y={74} />
      <Path d="M0 130c60-10 90-34 160-32s130 14 230-6v120H0Z" fill="#6C63B5" />
      <Palm x={196} y={96} scale={0.6} leafColor="#1B5E5A" />
      {STOREFRONTS.map((storefront) => (
        <Storefront key={storefront.x} {...storefront} />
      ))}
      <Rect y="214" width="390" height="36" fill="#8C7FB0" />
    </>
  );
}
