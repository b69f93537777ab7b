const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

const FEATURE = '^(server|mobile)/src/features';

export default {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('contract-imports-neither-side', { path: '^contract' }, { path: '^(server|mobile)/(src|app)' }),
    forbid('server-never-imports-the-app', { path: '^server' }, { path: '^mobile/(src|app)' }),
    forbid('app-never-imports-the-server', { path: '^mobile' }, { path: '^server/src' }),
    forbid(
      'features-meet-at-their-entry-files',
      { path: `${FEATURE}/([^/]+)/` },
      { path: `${FEATURE}/[^/]+/(?!index\\.ts$)`, pathNot: '^$1/src/features/$2/' },
    ),
    forbid(
      'a-feature-is-entered-through-its-entry-file',
      { pathNot: FEATURE },
      { path: `${FEATURE}/[^/]+/(?!index\\.ts$)` },
    ),
    forbid(
      'foundations-know-no-feature',
      { path: '^(server/src/platform|mobile/src/(shared|services|store))/' },
      { path: FEATURE },
    ),
    forbid('shared-stands-alone', { path: '^mobile/src/shared/' }, { path: '^mobile/src/(store|services)/' }),
    forbid('stores-call-no-service', { path: '^mobile/src/store/' }, { path: '^mobile/src/services/' }),
    forbid(
      'only-routes-import-the-shell',
      { path: '^mobile/src/(?!shell/)' },
      { path: '^mobile/src/shell/' },
    ),
    forbid('every-import-resolves', {}, { couldNotResolve: true, path: '^(\\.|@/)' }),
    forbid(
      'the-root-declares-what-it-imports',
      { path: '^(bench|e2e|faults|scripts)/' },
      { dependencyTypes: ['npm-no-pkg'] },
    ),
  ],
  options: {
    exclude: { path: '\\.test\\.tsx?$' },
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
  },
};
