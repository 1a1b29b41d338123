export async function listExportSections(client, userId) {
  const { rows } = await client.query(
    'SELECT created_at AS "createdAt" FROM token_families WHERE user_id = $1',
    [userId],
  );
  return { signIns: rows };
}
