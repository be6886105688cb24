import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import manifest from './package.json';

/**
 * Writes a directory that Firebase can run or deploy. Deployment installs its dependencies from
 * the registry, where the workspace packages do not exist, so the bundle includes them.
 */
export async function bundleFunctions(entryFile: string, outputDirectory: string): Promise<void> {
  const { dependencies } = manifest;
  await build({
    entryPoints: [entryFile],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
  });
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify({ main: 'index.js', engines: { node: '22' }, dependencies }, null, 2),
  );
}
