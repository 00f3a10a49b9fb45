import { openDatabaseAsync } from "expo-sqlite";

// Long enough for the page before a reload to let go.
const LOCK_WAIT_MS = 2000;

const claimForThisTab = (name) =>
  new Promise((resolve, reject) => {
    const holdUntilClosed = () => new Promise(() => resolve());
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdUntilClosed)
      .catch(() =>
        reject(
          Object.assign(new Error("Another tab has the data open."), { name: "OtherTabError" }),
        ),
      );
  });

export async function openConnection(name) {
  await claimForThisTab(name);
  // Asks the browser not to evict the data when space runs short.
  navigator.storage.persist();
  return openDatabaseAsync(name);
}
