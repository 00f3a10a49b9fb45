/** Runs `work` between BEGIN and COMMIT, and rolls back if any part fails. */
export async function atomically(connection, work) {
  await connection.execAsync("BEGIN IMMEDIATE");
  try {
    const outcome = await work();
    await connection.execAsync("COMMIT");
    return outcome;
  } catch (error) {
    // After a full disk SQLite has rolled back already, and the first error is the one to report.
    await connection.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
}
