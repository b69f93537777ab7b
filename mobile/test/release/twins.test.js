const fs = require('node:fs');
const path = require('node:path');
const ts = require('typescript');

const APP = path.join(__dirname, '../..');
const WEB_FILE = /\.web\.tsx?$/;

const config = ts.getParsedCommandLineOfConfigFile(path.join(APP, 'tsconfig.json'), {}, ts.sys);
const twins = config.fileNames
  .filter((file) => WEB_FILE.test(file))
  .map((file) => path.relative(APP, file).replace(WEB_FILE, ''));

/** Source that compiles only if the web's module can stand wherever the phone's is imported. */
const standsIn = (phone, web) =>
  `import * as web from './${web}'; web satisfies typeof import('./${phone}');`;

const checks = {
  ...Object.fromEntries(twins.map((twin) => [twin, standsIn(twin, `${twin}.web`)])),
  strangers: standsIn(twins[0], `${twins[1]}.web`),
};
const fileOf = (check) => path.join(APP, `${check.replaceAll('/', '-')}.check.ts`);
const sources = new Map(Object.entries(checks).map(([check, source]) => [fileOf(check), source]));

const host = ts.createCompilerHost(config.options);
host.readFile = (file) => sources.get(file) ?? fs.readFileSync(file, 'utf8');
const program = ts.createProgram([...sources.keys()], config.options, host);

const faultsOf = (check) =>
  program
    .getSemanticDiagnostics(program.getSourceFile(fileOf(check)))
    .map(({ messageText }) => ts.flattenDiagnosticMessageText(messageText, '\n'));

test.each(twins)("the web's %s exports what the phone's does, with the same types", (twin) => {
  expect(faultsOf(twin)).toEqual([]);
});

test('two modules that are not twins fail the check', () => {
  expect(faultsOf('strangers')).toEqual([expect.stringContaining('does not satisfy')]);
});
