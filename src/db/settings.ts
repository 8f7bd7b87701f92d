import type { Queryable } from './database';
import { settings, type Settings } from './schema/settings';

export const DEFAULT_SETTINGS: Settings = {
  fetchIntervalMin: 15,
  showAvatars: true,
  showCompanyLogos: true,
  mergeDuplicates: true,
  theme: 'system',
  lastView: 'inbox',
  isContactsCardDismissed: false,
};

const SETTINGS_ROW_ID = 1;

export async function getSettings(db: Queryable): Promise<Settings> {
  const [row] = await db.select().from(settings);
  return row ?? DEFAULT_SETTINGS;
}

export async function saveSettings(db: Queryable, changes: Partial<Settings>): Promise<void> {
  await db
    .insert(settings)
    .values({ id: SETTINGS_ROW_ID, ...DEFAULT_SETTINGS, ...changes })
    .onConflictDoUpdate({ target: settings.id, set: changes });
}
