import { z } from 'zod';

import type { Database } from './open-database';
import { settings } from './schema';

export const settingsSchema = z.object({
  homeCurrency: z.string().regex(/^[A-Z]{3}$/),
  use24h: z.boolean(),
  useMetricUnits: z.boolean(),
  areRemindersEnabled: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function getStoredSettings(database: Database): Partial<Settings> {
  const rows = database.select().from(settings).all();
  return settingsSchema.partial().parse(Object.fromEntries(rows.map((row) => [row.name, row.value])));
}

export function saveSettings(database: Database, changes: Partial<Settings>): void {
  for (const [name, value] of Object.entries(changes)) {
    database
      .insert(settings)
      .values({ name, value })
      .onConflictDoUpdate({ target: settings.name, set: { value } })
      .run();
  }
}
