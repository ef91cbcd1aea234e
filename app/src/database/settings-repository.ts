import { currencyCodeSchema } from '@airport/domain/currency';
import { z } from 'zod';

import type { Database } from './open-database';
import { settings } from './schema';

export const settingsSchema = z.object({
  homeCurrency: currencyCodeSchema,
  use24h: z.boolean(),
  useMetricUnits: z.boolean(),
  areRemindersEnabled: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Returns every row of the settings table by name, unvalidated. */
export function getSettingValues(database: Database): Record<string, unknown> {
  const rows = database.select().from(settings).all();
  return Object.fromEntries(rows.map((row) => [row.name, row.value]));
}

export function saveSettingValues(database: Database, valuesByName: Record<string, unknown>): void {
  for (const [name, value] of Object.entries(valuesByName)) {
    database
      .insert(settings)
      .values({ name, value })
      .onConflictDoUpdate({ target: settings.name, set: { value } })
      .run();
  }
}

export function getStoredSettings(database: Database): Partial<Settings> {
  return settingsSchema.partial().parse(getSettingValues(database));
}

export function saveSettings(database: Database, changes: Partial<Settings>): void {
  saveSettingValues(database, changes);
}
