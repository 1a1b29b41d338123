import { loadDatabaseUrl } from './config.js';
import { migrateDatabase } from './database/migrateDatabase.js';

try {
  const migrationNames = await migrateDatabase(loadDatabaseUrl(process.env));
  console.log(`Applied migrations: ${migrationNames.join(', ') || 'none pending'}`);
} catch (error) {
  console.error(`Migration failed: ${error.message || error.code}`);
  process.exit(1);
}
