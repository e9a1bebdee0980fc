import type { ServerSettings } from '../settings';
import type { OpenDatabase, ReportError } from './database';

/** Opens and migrates the database. Only the engine in use is loaded. */
export async function openDatabase(
  { databaseUrl, databaseConnections, dataDir }: ServerSettings,
  report: ReportError
): Promise<OpenDatabase> {
  if (databaseUrl) {
    const { openPostgres } = await import('./postgres');

    return openPostgres(databaseUrl, databaseConnections, report);
  }

  const { openEmbedded } = await import('./embedded');

  return openEmbedded(dataDir, report);
}
