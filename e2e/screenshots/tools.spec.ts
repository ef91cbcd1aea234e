import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { RateTable } from '@airport/domain/currency';
import type { Page } from '@playwright/test';

import { expect, test } from '../harness/fixtures';

const TOAST_TIMEOUT_MS = 7000;
const TOAST_TRANSITION_MS = 600;
const SERVER_ERROR = { status: 503, json: { error: { code: 'unavailable', message: 'Provider failed' } } };
const BACKUP_TEXT = readFileSync(path.join(__dirname, '../../app/test/tools/backup-v1.json'), 'utf8');

async function openTool(page: Page, name: string): Promise<void> {
  await page.getByLabel('Tools tab').click();
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

async function pickCurrency(page: Page, side: 'from' | 'to', currencyName: string): Promise<void> {
  await page.getByLabel(`Convert ${side}`).click();
  await page.getByLabel('Currency or country').fill(currencyName);
  await page.getByRole('dialog').getByText(currencyName).click();
}

async function pickBackupFile(page: Page, text: string): Promise<void> {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByText('Restore a backup').click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

test('currency', async ({ page, openApp, goOffline, captureScreen }) => {
  await openApp();
  await openTool(page, 'Currency');
  await expect(page.getByText('Quick reference')).toBeVisible();
  await captureScreen('currency', { includeNarrow: true });
  await page.getByLabel('Amount in USD').fill('');
  await captureScreen('currency-empty');
  await page.getByLabel('Amount in USD').fill('1.2.3');
  await captureScreen('currency-invalid');
  await page.getByLabel('Amount in USD').fill('100');
  await goOffline();
  await captureScreen('currency-offline');
});

test('currency picker', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await openTool(page, 'Currency');
  await page.getByLabel('Convert to').click();
  await captureScreen('currency-picker');
  await page.getByLabel('Currency or country').fill('saint');
  await captureScreen('currency-picker-search');
});

test('currency with long names and amounts', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await openTool(page, 'Currency');
  await page.getByLabel('Amount in USD').fill('999,999,999.99');
  await pickCurrency(page, 'from', 'Bosnia-Herzegovina Convertible Mark');
  await pickCurrency(page, 'to', 'Indonesian Rupiah');
  await captureScreen('currency-long', { includeNarrow: true });
});

test('currency with a missing rate', async ({ page, openApp, stubApi, captureScreen }) => {
  stubApi<RateTable>('/rates', (table) => ({ ...table, rates: { ...table.rates, XCD: 0 } }));
  await openApp();
  await openTool(page, 'Currency');
  await pickCurrency(page, 'to', 'East Caribbean Dollar');
  await expect(page.getByText('No rate for XCD')).toBeVisible();
  await captureScreen('currency-missing-rate');
});

test('currency without rates', async ({ page, openApp, stubApi, goOffline, advanceClock, captureScreen }) => {
  stubApi('/rates', 'pending');
  await openApp();
  await openTool(page, 'Currency');
  await captureScreen('currency-loading');
  stubApi('/rates', SERVER_ERROR);
  await openApp();
  await openTool(page, 'Currency');
  await expect(page.getByText('Couldn’t load rates')).toBeVisible();
  await captureScreen('currency-error');
  await goOffline();
  await advanceClock(TOAST_TIMEOUT_MS);
  await captureScreen('currency-never-loaded');
});

test('emergency', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await openTool(page, 'Emergency');
  await captureScreen('emergency', { includeNarrow: true });
  await page.getByLabel(/^Directions to/).scrollIntoViewIfNeeded();
  await captureScreen('emergency-hospital');
});

test('emergency on a device that cannot dial', async ({ page, openApp, captureScreen }) => {
  await page.addInitScript(() => localStorage.setItem('canDial', 'false'));
  await openApp();
  await openTool(page, 'Emergency');
  await page.getByLabel(/^Coast Guard/).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen('emergency-cannot-dial');
});

test('settings', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await openTool(page, 'Settings');
  await captureScreen('settings', { includeNarrow: true });
  await page.getByRole('button', { name: /^Privacy/ }).click();
  await captureScreen('settings-privacy');
  await page.getByLabel('Tools tab').click();
  await openTool(page, 'Settings');
  await page.getByRole('button', { name: /^Data credits/ }).click();
  await captureScreen('settings-credits');
});

test('tools before and after a restore', async ({ page, openApp, advanceClock, captureScreen }) => {
  await openApp();
  await page.getByLabel('Tools tab').click();
  await captureScreen('tools-first-use', { includeNarrow: true });
  await openTool(page, 'Settings');
  await pickBackupFile(
    page,
    BACKUP_TEXT.replace('Beach week', 'Two weeks of sailing around the Virgin Islands'),
  );
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen('backup-confirmation');
  await page.getByRole('button', { name: 'Replace', exact: true }).click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  // Two captures can outlast the toast, so the clock pauses once it has slid in.
  await page.waitForTimeout(TOAST_TRANSITION_MS);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + TOAST_TRANSITION_MS);
  await captureScreen('backup-restored');
  await page.clock.resume();
  await advanceClock(TOAST_TIMEOUT_MS);
  await page.getByLabel('Tools tab').click();
  await captureScreen('tools', { includeNarrow: true });
});

test('rejected backup', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await openTool(page, 'Settings');
  await pickBackupFile(page, BACKUP_TEXT.slice(0, 500));
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen('backup-rejected');
});
