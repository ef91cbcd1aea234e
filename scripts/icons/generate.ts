import path from 'node:path';

import sharp from 'sharp';

import {
  CANVAS_SIZE,
  clipToCircle,
  drawCenteredAircraft,
  drawClimbingAircraft,
  drawScene,
  scaleAboutCenter,
} from './artwork';

interface IconFile {
  fileName: string;
  sizePx: number;
  fragment: string;
  /** App Store Connect rejects an icon that has an alpha channel. */
  isOpaque?: boolean;
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../app/assets');

/** A launcher shows the central 72 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_SCALE = 72 / 108;

const ICON_FILES: IconFile[] = [
  { fileName: 'icon.png', sizePx: 1024, fragment: drawScene() + drawClimbingAircraft(), isOpaque: true },
  {
    fileName: 'adaptive-icon-background.png',
    sizePx: 432,
    fragment: scaleAboutCenter(drawScene(), ADAPTIVE_SCALE),
    isOpaque: true,
  },
  {
    fileName: 'adaptive-icon-foreground.png',
    sizePx: 432,
    fragment: scaleAboutCenter(drawClimbingAircraft(), ADAPTIVE_SCALE),
  },
  { fileName: 'adaptive-icon-monochrome.png', sizePx: 432, fragment: drawCenteredAircraft(2.2) },
  { fileName: 'notification-icon.png', sizePx: 96, fragment: drawCenteredAircraft(4.5) },
  {
    fileName: 'splash-icon.png',
    sizePx: 600,
    fragment: clipToCircle(scaleAboutCenter(drawScene() + drawClimbingAircraft(), 0.92)),
  },
];

async function renderIcons(): Promise<void> {
  for (const { fileName, sizePx, fragment, isOpaque } of ICON_FILES) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${fragment}</svg>`;
    const image = sharp(Buffer.from(svg)).resize(sizePx);
    const { size } = await (isOpaque ? image.removeAlpha() : image)
      .png({ compressionLevel: 9, adaptiveFiltering: true })
      .toFile(path.join(OUTPUT_DIRECTORY, fileName));
    console.log(`Wrote app/assets/${fileName} (${Math.round(size / 1000)} kB)`);
  }
}

void renderIcons();
