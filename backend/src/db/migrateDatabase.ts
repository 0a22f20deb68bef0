import { Migrator } from 'kysely';
import * as createTables from './migrations/001-create-tables';
import type { Database } from './schema';

/** Migrations run in the order of their names. A released one is never edited. */
const MIGRATIONS = { '001-create-tables': createTables };

export async function migrateDatabase(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
