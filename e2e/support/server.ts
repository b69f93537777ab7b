import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from '../../scripts/freePort';
import { ServerProcess } from '../../scripts/serverProcess';

export type ServerEnv = Record<string, string>;

/** The built server in local mode, serving the app's web build. It keeps its port and its data over a restart. */
export class TestServer extends ServerProcess {
  private constructor(
    readonly dataDir: string,
    port: number,
    env: ServerEnv,
  ) {
    super({ PORT: port, DATA_DIR: dataDir, DEMO_DATA: 'off', ...env });
  }

  static async create(env: ServerEnv = {}) {
    const server = new TestServer(await mkdtemp(join(tmpdir(), 'marketplace-e2e-')), await freePort(), env);
    if (process.env.EMPTY_DATA_DIR) await cp(process.env.EMPTY_DATA_DIR, server.dataDir, { recursive: true });
    await server.start();
    return server;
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
