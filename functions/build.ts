import path from 'node:path';
import { bundleFunctions } from './bundleFunctions';

void bundleFunctions(path.join(__dirname, 'src/index.ts'), path.join(__dirname, 'lib'));
