import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const BUILT_CLI = fileURLToPath(new URL('../server/dist/cli.js', import.meta.url));

/** The built server as a process of its own, which can be stopped or killed and started again. */
export class ServerProcess {
  /** What it has printed lately, over all its starts. */
  output = '';
  private child?: ChildProcess;

  constructor(
    private readonly env: Record<string, string | number>,
    private readonly command = [process.execPath, BUILT_CLI, 'demo'],
    private readonly cwd?: string,
  ) {}

  get url(): string {
    return `http://127.0.0.1:${this.env.PORT}`;
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  get running(): boolean {
    return this.child?.exitCode === null && !this.child.signalCode;
  }

  start(): Promise<void> {
    const [program = '', ...args] = this.command;
    // Nothing else is inherited, so a developer's own DATABASE_URL is never written to.
    const env = Object.fromEntries(
      Object.entries({ PATH: process.env.PATH, ...this.env }).map(([name, value]) => [name, String(value)]),
    );
    const child = (this.child = spawn(program, args, { env, cwd: this.cwd }));
    return new Promise((resolve, reject) => {
      for (const stream of [child.stdout, child.stderr]) {
        stream.setEncoding('utf8').on('data', (text: string) => {
          this.output = this.output.slice(-1_000_000) + text;
          if (text.includes('is running at')) resolve();
        });
      }
      child.once('close', () => reject(new Error(`The server did not start:\n${this.output}`)));
    });
  }

  /** Gives the exit code. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null | undefined> {
    if (this.child && this.running) {
      this.child.kill(signal);
      await once(this.child, 'exit');
    }
    return this.child?.exitCode;
  }
}
