import { openDatabaseAsync } from "expo-sqlite";

// Long enough for the page before a reload to let go.
const LOCK_WAIT_MS = 2000;
const BUSY_WAIT_MS = 10_000;
const BUSY_RETRY_MS = 500;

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

/**
 * expo-sqlite fills its pool of files only while the pool is empty. A first launch cut short after
 * one file would leave no room for the journal, and so no write would ever work.
 */
async function fillFilePool() {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle("expo-sqlite", { create: true });
  await Promise.all(["a", "b", "c"].map((name) => pool.getFileHandle(name, { create: true })));
}

/**
 * A worker that was busy outlives its page by a few seconds and keeps the files meanwhile.
 * expo-sqlite cannot try twice in one page, so the page is loaded again.
 */
function reloadWhileBusy(error) {
  if (!error.message.includes("NoModificationAllowedError")) throw error;
  sessionStorage.busySince ??= Date.now();
  if (Date.now() - sessionStorage.busySince > BUSY_WAIT_MS) throw error;
  return new Promise(() => setTimeout(() => location.reload(), BUSY_RETRY_MS));
}

/** Whether the browser has not agreed to keep the data. Some ask the user, who may never answer. */
export const mayClearRecords = async () => !(await navigator.storage.persisted());

export async function openConnection(name) {
  const claim = claimForThisTab(name);
  // Waiting for these costs a quarter of the start, so it is skipped while opening is known to work.
  if (!localStorage.poolWorks || sessionStorage.busySince)
    await Promise.all([claim, fillFilePool()]);
  const opening = openDatabaseAsync(name);
  // In a second tab the opening fails too, but the claim knows why.
  await Promise.allSettled([claim, opening]);
  await claim;
  const connection = await opening
    .catch(reloadWhileBusy)
    .finally(() => sessionStorage.removeItem("busySince"));
  localStorage.poolWorks = true;
  // Asks the browser not to evict the data when space runs short.
  navigator.storage.persist();
  return connection;
}
