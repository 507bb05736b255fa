import {createHash, randomUUID} from 'node:crypto';
import {existsSync, readFileSync, statSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import {basename, dirname, join} from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, gzip} from 'node:zlib';
import {filesUnder} from './files';
import {root} from './install.js';
import {run} from './processes';

export const serverBundle = join(root, 'server/dist/main.js');
const webFolder = join(root, 'app/dist');

const commonInputs = [
  'domain/src',
  'package.json',
  'package-lock.json',
  'scripts/lib/build.ts',
];

/** Bundles the server, unless the bundle is up to date. */
export const buildServer = (): Promise<void> =>
  whenStale('server', ['server/src'], serverBundle, bundleServer);

/** Builds whichever of the server and the web app is out of date. */
export async function buildAll(): Promise<void> {
  const webInputs = [
    'app/App.tsx',
    'app/app.json',
    'app/src',
    'app/vite.config.mts',
    'app/web',
    'patches',
  ];
  await Promise.all([
    buildServer(),
    whenStale('app', webInputs, join(webFolder, 'index.html'), bundleWeb),
  ]);
}

async function whenStale(
  name: string,
  inputs: string[],
  output: string,
  build: () => Promise<void>,
): Promise<void> {
  const stampFile = join(root, '.cache/build', name);
  const sources = fingerprint([...inputs, ...commonInputs]);
  // The output's time is part of the stamp, to notice a build made by hand.
  const stamp = (): string => `${sources} ${statSync(output).mtimeMs}`;
  const built = existsSync(output) && existsSync(stampFile);
  if (built && readFileSync(stampFile, 'utf8') === stamp()) return;

  console.error(`Building the ${name}.`);
  await build();
  await replaceFile(stampFile, stamp());
}

function fingerprint(paths: string[]): string {
  const hash = createHash('sha256');
  for (const file of paths.flatMap(path => filesUnder(join(root, path)))) {
    if (!/\.test\.tsx?$/.test(file)) {
      hash.update(file).update(readFileSync(file));
    }
  }
  return hash.digest('hex');
}

/** Renames into place, since another process may be starting from the file. */
async function replaceFile(
  path: string,
  contents: string | Uint8Array,
  mode?: number,
): Promise<void> {
  const draft = `${path}.${randomUUID()}`;
  await mkdir(dirname(path), {recursive: true});
  await writeFile(draft, contents, {mode});
  await rename(draft, path);
}

async function bundleServer(): Promise<void> {
  const {build} = await import('esbuild');
  const manifest = await readFile(join(root, 'package.json'), 'utf8');
  const {dependencies} = JSON.parse(manifest) as {dependencies: object};
  const workers = filesUnder(join(root, 'server/src')).filter(file =>
    file.endsWith('.worker.ts'),
  );
  const {outputFiles} = await build({
    absWorkingDir: root,
    entryPoints: ['server/src/main.ts', ...workers].map(file => ({
      in: file,
      out: basename(file, '.ts'),
    })),
    outdir: dirname(serverBundle),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // The root package depends only on native modules, which cannot be bundled.
    external: [...Object.keys(dependencies), 'pg-native'],
    // Bundled CommonJS packages still call require for Node's own modules.
    banner: {
      js: [
        "import {createRequire as createBundleRequire} from 'node:module';",
        'const require = createBundleRequire(import.meta.url);',
      ].join('\n'),
    },
    write: false,
  });
  await Promise.all(
    outputFiles.map(({path, contents}) => replaceFile(path, contents, 0o755)),
  );
}

async function bundleWeb(): Promise<void> {
  // Under a test runner's NODE_ENV, Vite would bundle React's development build.
  await run('vite', ['build'], {
    cwd: join(root, 'app'),
    env: {NODE_ENV: 'production'},
  });
  const compressible = /\.(css|html|js|json|svg|ttf|webmanifest)$/;
  await Promise.all(
    filesUnder(webFolder)
      .filter(file => compressible.test(file))
      .map(precompress),
  );
}

async function precompress(file: string): Promise<void> {
  const contents = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(contents));
  await writeFile(`${file}.gz`, await promisify(gzip)(contents, {level: 9}));
}
