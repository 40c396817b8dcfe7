import { z } from 'zod';

import type { StoreDefinition } from '../storage/store';

const settingsSchema = z.object({ softwarePath: z.string().nullable() });
export type Settings = z.infer<typeof settingsSchema>;

export const SETTINGS_STORE: StoreDefinition<Settings> = {
  fileName: 'settings.json',
  formatVersion: 1,
  hasBackup: true,
  schema: settingsSchema,
  initialValue: { softwarePath: null },
};
