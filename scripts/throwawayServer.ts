import { TestServer } from '../e2e/support/server';

// For the app's tests: prints the address of an empty server, and removes it when the input closes.
const server = await TestServer.create();
console.log(server.url);
process.stdin.on('end', () => void server.remove()).resume();
