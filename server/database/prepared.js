import { createHash } from 'node:crypto';

/**
 * Runs `query` as a prepared statement, which PostgreSQL plans once a connection, and returns its
 * rows. Each distinct SQL text is kept for the connection's life, so it must not vary with input.
 */
export const runPrepared = async (db, query) => {
  const { sql, bindings } = query.toSQL();
  const name = createHash('sha256').update(sql).digest('base64url');
  const { rows } = await db.raw(sql, bindings).options({ name });
  return rows;
};
