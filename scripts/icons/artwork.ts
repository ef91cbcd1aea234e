/** SVG fragments of the app icon, on a square canvas. The colors are those of the Home screen's header. */

export const CANVAS_SIZE = 1024;

/** An airliner seen from above, nose up, centered on the origin, 200 units long. Only the right half is drawn. */
const AIRCRAFT_HALF_PATH = `
  M-0.5 -100 C7 -100 12.5 -82 12.5 -64 V-31 L91 21 Q95 23.5 95 28 V36 Q95 39.5 91.5 38.5 L12.5 14
  C12.5 34 10.5 52 8.5 67 L33 86 Q35 87.5 35 90 V97 Q35 100 32 99.3 L-0.5 91 Z`;

const AIRCRAFT_PLACEMENT = 'translate(545 372) rotate(52) scale(2.75)';

function drawAircraft(transform: string): string {
  return `
    <g transform="${transform}" fill="#fff">
      <path d="${AIRCRAFT_HALF_PATH}"/>
      <path d="${AIRCRAFT_HALF_PATH}" transform="scale(-1 1)"/>
    </g>`;
}

/** Extends 256 units past each edge of the canvas, which fills the margin of an Android adaptive icon. */
export function drawScene(): string {
  return `
    <linearGradient id="sky" gradientUnits="userSpaceOnUse" x1="380" y1="0" x2="560" y2="880">
      <stop stop-color="#06395C"/><stop offset="0.55" stop-color="#087A9E"/><stop offset="1" stop-color="#3CC3CF"/>
    </linearGradient>
    <linearGradient id="sun" x2="0" y2="1">
      <stop stop-color="#FFEFB8"/><stop offset="1" stop-color="#FFC15E"/>
    </linearGradient>
    <linearGradient id="sea" gradientUnits="userSpaceOnUse" x1="0" y1="915" x2="0" y2="1100">
      <stop stop-color="#3CC3CF"/><stop offset="1" stop-color="#0E97B4"/>
    </linearGradient>
    <rect x="-256" y="-256" width="1536" height="1536" fill="url(#sky)"/>
    <circle cx="770" cy="780" r="176" fill="#FFEFB8" opacity="0.16"/>
    <circle cx="770" cy="780" r="116" fill="url(#sun)"/>
    <path fill="#0B6384" d="M-256 850 C-120 850 -60 800 40 806 S180 764 290 760 S500 850 640 846
      S880 780 1024 790 S1200 850 1280 850 V920 H-256 Z"/>
    <path fill="#06395C" d="M-256 890 C-120 880 -20 846 110 850 S340 902 500 896 S740 846 860 848
      S1120 900 1280 890 V920 H-256 Z"/>
    <rect x="-256" y="918" width="1536" height="362" fill="url(#sea)"/>`;
}

export function drawClimbingAircraft(): string {
  return `
    <linearGradient id="contrail" gradientUnits="userSpaceOnUse" x1="325" y1="545" x2="25" y2="705">
      <stop stop-color="#fff" stop-opacity="0.7"/><stop offset="1" stop-color="#fff" stop-opacity="0"/>
    </linearGradient>
    <filter id="shadow" color-interpolation-filters="sRGB" x="-20%" y="-20%" width="140%" height="150%">
      <feDropShadow dy="16" stdDeviation="16" flood-color="#04263F" flood-opacity="0.4"/>
    </filter>
    <path d="M311 555 Q185 654 15 698" fill="none" stroke="url(#contrail)" stroke-width="26" stroke-linecap="round"/>
    <g filter="url(#shadow)">${drawAircraft(AIRCRAFT_PLACEMENT)}</g>`;
}

/** A white silhouette, for the icons that Android tints. */
export function drawCenteredAircraft(scale: number): string {
  return drawAircraft(`translate(512 512) rotate(52) scale(${scale}) translate(0 -6)`);
}

export function scaleAboutCenter(fragment: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${fragment}</g>`;
}

export function clipToCircle(fragment: string): string {
  return `<clipPath id="circle"><circle cx="512" cy="512" r="512"/></clipPath><g clip-path="url(#circle)">${fragment}</g>
    <circle cx="512" cy="512" r="506" fill="none" stroke="#3CC3CF" stroke-width="12"/>`;
}
