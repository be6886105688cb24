// Lists the license of each library that the app depends on, for the About screen.
import { readFileSync, writeFileSync } from 'node:fs';
import manifest from '../package.json';

const libraries = Object.keys(manifest.dependencies)
  .filter((name) => !name.startsWith('@duemap/'))
  .map((name) => {
    const { license } = JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'));
    return { name, license };
  });

writeFileSync(
  'src/screens/more/licenses.generated.json',
  `${JSON.stringify(libraries, null, 2)}\n`,
);
