import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

// The package depends only on what cannot be bundled: native code, WebAssembly and worker files.
const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as { dependencies: object };

await build({
  entryPoints: { cli: 'server/src/cli.ts', heavyProcess: 'server/src/platform/photos/heavyProcess.js' },
  outdir: 'server/dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: [...Object.keys(dependencies), 'pg-native'],
  // Bundled CommonJS libraries still call `require` for Node's own modules.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
});
