import { execSync } from 'node:child_process';
import { findChromium, findPostgresPrograms } from './programs';

const missing = [
  ...(findChromium() ? [] : ['chromium-headless-shell']),
  ...(findPostgresPrograms() ? [] : ['postgresql']),
].join(' ');

if (missing) {
  console.log(`The tests need ${missing}. Installing with apt-get.`);
  const aptGet = `${process.getuid?.() === 0 ? '' : 'sudo '}env DEBIAN_FRONTEND=noninteractive apt-get`;
  try {
    execSync(`${aptGet} update -qq && ${aptGet} install -y -qq ${missing}`, { stdio: 'inherit' });
  } catch {
    console.error(`Install ${missing} with your system's package manager, then run this again.`);
    process.exit(1);
  }
}
