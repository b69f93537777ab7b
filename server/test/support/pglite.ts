import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openEmbedded } from '../../src/platform/database/embedded';

/** Making a PGlite database takes seconds, so each test server copies this one. */
export default async function setup(project) {
  const template = mkdtempSync(join(tmpdir(), 'marketplace-template-'));
  await (await openEmbedded(template)).close();
  project.provide('pgliteTemplate', template);
  return () => rmSync(template, { recursive: true });
}
