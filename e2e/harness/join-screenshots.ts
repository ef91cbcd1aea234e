/** Joins screenshots side by side. Usage: join-screenshots [--output <name>] <screenshot name>... */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from './capture-screen';
import { getLaunchOptions } from './chromium';

const STYLE = `
  main { display: flex; gap: 20px; width: max-content; padding: 20px; background: #dbe2ea; }
  figure { margin: 0; color: #0b1b2b; font: 600 14px system-ui; text-align: center; }
  img { display: block; zoom: 0.5; margin-bottom: 20px; border-radius: 72px; }`;

function renderFigure(name: string): string {
  const base64Image = readFileSync(path.join(SCREENSHOT_DIRECTORY, `${name}.png`), 'base64');
  return `<figure><img src="data:image/png;base64,${base64Image}"><figcaption>${name}</figcaption></figure>`;
}

async function joinScreenshots(): Promise<void> {
  const { values, positionals: names } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string', default: 'joined' } },
  });
  if (names.length === 0) {
    throw new Error('Expected at least one screenshot name, such as "board-light"');
  }
  const html = `<style>${STYLE}</style><main>${names.map(renderFigure).join('')}</main>`;
  const outputPath = path.resolve(SCREENSHOT_DIRECTORY, '..', `${values.output}.png`);

  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ deviceScaleFactor: 1.5 });
  await page.setContent(html);
  await page.locator('main').screenshot({ path: outputPath });
  await browser.close();
  console.log(outputPath);
}

void joinScreenshots();
