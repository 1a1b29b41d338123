/** Lists every table of the database, including those of pg-boss, as `schema.table`. */
export async function listTables(pool) {
  const { rows } = await pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY 1`,
  );
  return rows.map(row => row.name);
}

/** Returns the text of all rows of each table, by table name. */
export async function dumpTables(pool, tables) {
  const selects = tables.map(
    table =>
      `SELECT '${table}' AS name, coalesce(string_agg(t::text, '' ORDER BY t::text), '') AS content
       FROM ${table} t`,
  );
  const { rows } = await pool.query(selects.join(' UNION ALL '));
  return Object.fromEntries(rows.map(row => [row.name, row.content]));
}

/** Lists the tables that contain any of `values`, ignoring case. */
export async function findTablesContaining(pool, values) {
  const contents = await dumpTables(pool, await listTables(pool));
  return Object.keys(contents).filter(table =>
    values.some(value => contents[table].toLowerCase().includes(value.toLowerCase())),
  );
}
