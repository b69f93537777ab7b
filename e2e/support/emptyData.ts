import { TestServer } from './server';

/** Making an embedded database takes seconds, so each test's server starts from a copy of this one. */
export default async function setup() {
  const server = await TestServer.create();
  await server.stop();
  process.env.EMPTY_DATA_DIR = server.dataDir;
  return () => server.remove();
}
