import { getDatabaseUrl } from './temporaryDatabase';

/** Fails the run once, instead of once per test file, when `DATABASE_URL` is not set. */
export default function checkDatabaseUrl(): void {
  getDatabaseUrl();
}
