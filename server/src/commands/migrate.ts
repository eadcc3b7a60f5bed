import { loadEnvironment, parseConfig } from '../config';
import { applyMigrations } from '../db/migrations';
import { runCommand } from './runCommand';

runCommand(async () => {
  await applyMigrations(parseConfig(loadEnvironment()).DATABASE_URL);
  console.log('The database schema is up to date.');
});
