// Runs SQLite for the browser preview. Metro cannot bundle sqlite-wasm, so this file is static.
const SQLITE_MODULE_URL = '/sqlite/index.mjs';

/** OPFS handles are exclusive, so a reloaded page waits until the previous worker has ended. */
function acquireDatabaseLock() {
  return new Promise((resolve) => {
    navigator.locks.request('braid-database', () => {
      resolve();
      return new Promise(() => {});
    });
  });
}

async function openDatabase() {
  const { default: initializeSqlite } = await import(SQLITE_MODULE_URL);
  const [sqlite] = await Promise.all([initializeSqlite(), acquireDatabaseLock()]);
  const pool = await sqlite.installOpfsSAHPoolVfs({ clearOnInit: location.search === '?clear' });
  const database = new pool.OpfsSAHPoolDb('/braid.db');
  // Without shared memory, WAL mode requires an exclusive lock.
  database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL');
  // Each file operation is a blocking call to the browser process.
  database.exec('PRAGMA synchronous = OFF; PRAGMA temp_store = MEMORY');
  return database;
}

const pendingDatabase = openDatabase();

self.onmessage = async ({ data: { sql, parameters }, ports: [responsePort] }) => {
  try {
    const database = await pendingDatabase;
    const bind = parameters.length > 0 ? parameters : undefined;
    responsePort.postMessage({ rows: database.exec({ sql, bind, returnValue: 'resultRows' }) });
  } catch (error) {
    responsePort.postMessage({ errorMessage: error.message });
  }
};
