import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const ADDRESS = /http:\/\/127\.0\.0\.1:\d+(?=\D)/;

export type ServerEnv = Record<string, string>;

/** The real server in local mode, on a database of its own, serving the app's web build. */
export class TestServer {
  url = '';
  private process?: ChildProcess;

  private constructor(
    readonly dataDir: string,
    private readonly env: ServerEnv,
  ) {}

  static async create(env: ServerEnv = {}) {
    const server = new TestServer(await mkdtemp(join(tmpdir(), 'marketplace-e2e-')), env);
    await server.start();
    return server;
  }

  /** After `stop`, it comes back on the same port with the same data. */
  async start() {
    const port = this.url ? new URL(this.url).port : '0';
    const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli.ts', 'demo'], {
      cwd: ROOT,
      // Nothing else is inherited, so a developer's DATABASE_URL is never written to.
      env: { PATH: process.env.PATH, PORT: port, DATA_DIR: this.dataDir, DEMO_DATA: 'off', ...this.env },
    });
    this.process = child;
    this.url = await new Promise<string>((resolve, reject) => {
      let output = '';
      const read = (chunk: Buffer) => {
        output = output.slice(-10_000) + chunk.toString();
        const address = ADDRESS.exec(output);
        if (address) resolve(address[0]);
      };
      child.stdout.on('data', read);
      child.stderr.on('data', read);
      child.once('exit', () => reject(new Error(`The server did not start:\n${output}`)));
    });
  }

  async stop() {
    const child = this.process;
    if (child?.exitCode !== null || child.signalCode) return;
    child.kill();
    await once(child, 'exit');
  }

  async restart() {
    await this.stop();
    await this.start();
  }

  async remove() {
    await this.stop();
    await rm(this.dataDir, { recursive: true, force: true });
  }
}
