#!/usr/bin/env node
import closeWithGrace from 'close-with-grace';
import { program } from 'commander';
import { readConfig, type Mode } from './platform/config';
import { createServer } from './server';

async function run(mode: Mode) {
  const config = readConfig(mode, process.env);
  const server = await createServer(config);
  const address = await server.app.listen({ host: config.HOST, port: config.PORT });
  server.sweeper.start();
  closeWithGrace(() => server.close());
  console.log(`Community Marketplace is running at ${address}`);
}

program.command('demo').action(() => run('local'));
program.command('serve').action(() => run('production'));
await program.parseAsync();
