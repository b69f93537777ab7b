import closeWithGrace from 'close-with-grace';
import { readConfig, SetupError, type Mode } from '../platform/config';
import { createServer, type Server } from '../server';

const SHUTDOWN_LIMIT_MS = 20_000;
/** Room for every socket to come back at once after a restart. */
const BACKLOG = 8192;

async function listen({ app, ctx }: Server): Promise<string> {
  const { config } = ctx;
  if (config.DEMO_DATA) {
    const { seedDemoCommunity } = await import('../demo/seed');
    await seedDemoCommunity(ctx, () => console.log('Making the demo community. This happens once.'));
  }
  return app
    .listen({ host: config.HOST, port: config.PORT, backlog: BACKLOG })
    .catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'EADDRINUSE'
        ? new SetupError(`Port ${config.PORT} is in use. Set PORT to another.`)
        : error;
    });
}

export async function runServer(mode: Mode): Promise<void> {
  const config = readConfig(mode, process.env);
  const server = await createServer(config);
  const address = await listen(server).catch(async (error: unknown) => {
    await server.close();
    throw error;
  });
  server.sweeper.start();

  closeWithGrace({ delay: SHUTDOWN_LIMIT_MS }, ({ err }) => {
    if (err) server.ctx.log.error({ err }, 'stopping after a fault');
    return server.close();
  });
  console.log(`Community Marketplace is running at ${config.PUBLIC_URL ?? address}`);
}
