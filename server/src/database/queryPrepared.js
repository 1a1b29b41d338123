const statementNames = new Map();

/**
 * Runs `text` as a named statement, which each connection parses and plans once. Planning under
 * row policies costs more than executing. The set of distinct `text` values must be bounded.
 */
export function queryPrepared(client, text, values) {
  if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`);
  return client.query({ name: statementNames.get(text), text, values });
}
