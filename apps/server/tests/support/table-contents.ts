import { sql } from 'drizzle-orm';
import { queryRows, type Database } from '../../src/database/database';

/** Every row of every table, as sorted JSON. */
export async function tableContents(
  db: Database
): Promise<Record<string, string[]>> {
  const contents: Record<string, string[]> = {};
  const tables = await queryRows<{ name: string }>(
    db,
    sql`select tablename as name from pg_tables where schemaname = 'public'`
  );

  for (const { name } of tables) {
    const rows = await queryRows<{ json: string }>(
      db,
      sql`select row_to_json(t)::text as json from ${sql.identifier(name)} t`
    );

    contents[name] = rows.map(({ json }) => json).sort();
  }

  return contents;
}
