import type { DatabaseDriver, SqlValue } from '@/services/types';

type WorkerResponse = { rows: SqlValue[][] } | { errorMessage: string };

/** SQLite compiled to WebAssembly, stored in the origin's private file system. */
export function createWorkerDatabase(shouldClear: boolean): DatabaseDriver {
  const workerUrl = `${window.location.origin}/database-worker.js${shouldClear ? '?clear' : ''}`;
  const worker = new window.Worker(workerUrl, { type: 'module' });

  function query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    return new Promise((resolve, reject) => {
      const { port1: receivingPort, port2: responsePort } = new MessageChannel();
      receivingPort.onmessage = ({ data }: MessageEvent<WorkerResponse>) => {
        receivingPort.close();
        if ('rows' in data) resolve(data.rows);
        else reject(new Error(data.errorMessage));
      };
      worker.postMessage({ sql, parameters }, [responsePort]);
    });
  }

  return {
    query,
    async executeScript(sql) {
      await query(sql, []);
    },
  };
}
