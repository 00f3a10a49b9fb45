/** Runs `work` between BEGIN and `ending`, and rolls back if any part fails. */
export async function atomically(connection, work, ending = "COMMIT") {
  await connection.execAsync("BEGIN IMMEDIATE");
  try {
    const outcome = await work();
    await connection.execAsync(ending);
    return outcome;
  } catch (error) {
    // After a full disk SQLite has rolled back already, and the first error is the one to report.
    await connection.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
}
