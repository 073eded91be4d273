import { cp, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import { dependencies } from './package.json';

const outputDirectory = join(import.meta.dirname, 'dist');

await rm(outputDirectory, { recursive: true, force: true });
await build({
  entryPoints: [join(import.meta.dirname, 'main.ts')],
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The domain workspace is TypeScript source, so it is bundled; Node loads the rest.
  external: Object.keys(dependencies).filter((name) => name !== '@ferngate/domain'),
});

// The code finds these directories beside itself, in the source and in the bundle alike.
for (const directory of ['db/migrations', 'site/images']) {
  await cp(join(import.meta.dirname, directory), join(outputDirectory, basename(directory)), {
    recursive: true,
  });
}
