import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';

import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { isPortOpen } from '../../dev/scripts/ports';

const PORT_POLL_INTERVAL_MS = 100;

/** A child process whose output is kept for failure reports. */
export class ServerProcess {
  output = '';
  private readonly child: ChildProcessWithoutNullStreams;
  private readonly exit: Promise<unknown>;

  constructor(command: string, commandArguments: string[], env = process.env) {
    this.child = spawn(command, commandArguments, { cwd: ROOT_DIRECTORY, env });
    this.exit = once(this.child, 'exit');
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => (this.output += text));
    }
  }

  async readFirstLine(): Promise<string> {
    const lines = createInterface({ input: this.child.stdout });
    const [line] = await Promise.race([once(lines, 'line'), once(lines, 'close')]);
    if (line !== undefined) return line;
    await this.exit;
    throw this.createExitError();
  }

  async waitForPort(port: number): Promise<void> {
    while (!(await isPortOpen(port))) {
      if (this.child.exitCode !== null) throw this.createExitError();
      await delay(PORT_POLL_INTERVAL_MS);
    }
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    this.child.kill(signal);
    await this.exit;
  }

  private createExitError(): Error {
    return new Error(`"${this.child.spawnargs.join(' ')}" exited at start-up:\n${this.output}`);
  }
}
