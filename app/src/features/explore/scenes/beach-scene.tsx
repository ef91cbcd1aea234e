import type { ReactElement } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { Cloud, Palm, Sailboat, Sun } from './scene-shapes';

export function BeachScene(): ReactElement {
  return (
    <>
      <Sun x={150} y={104} />
      <Cloud x={196} y={92} scale={0.8} />
      <Path d="M0 162V138c30-14 52-10 78 4s50 14 76 20Z" fill="#2A8F94" />
      <Path d="M220 162c40-6 62-26 100-24s50 8 70 4v20Z" fill="#45A7A8" />
      <Rect y="160" width="390" height="90" fill="#0FA3BD" />
      <Path d="M0 192c90-14 220-16 390-20v78H0Z" fill="#55D3D2" />
      <Path d="M0 218c110-6 200-32 390-36v68H0Z" fill="#E9FBF7" />
      <Path d="M0 226c120-6 210-34 390-38v62H0Z" fill="#F8E6BC" />
      <Sailboat x={96} y={172} />
      <Ellipse cx="252" cy="215" rx="28" ry="4" fill="#E3C992" />
      <G transform="translate(244 178) rotate(-10)">
        <Rect x="-1" width="2" height="38" fill="#7A5438" />
        <Path d="M-30 0C-24-24 24-24 30 0Z" fill="#F2674F" />
        <Path d="M-11 0C-9-10-5-16 0-18 5-16 9-10 11 0Z" fill="#FFFFFF" />
      </G>
      <Palm x={366} y={128} scale={0.7} leafColor="#17866A" />
      <Palm x={318} y={96} />
    </>
  );
}
