import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { NO_METADATA_SERVER } from '@dev/backend/adminApp';

const FUNCTIONS_DIRECTORY = path.join(__dirname, '..');

function runNode(...args) {
  const env = { ...process.env, ...NO_METADATA_SERVER };
  return execFileSync(process.execPath, args, { cwd: FUNCTIONS_DIRECTORY, env, encoding: 'utf8' });
}

function readOutput(name) {
  return readFileSync(path.join(FUNCTIONS_DIRECTORY, 'lib', name), 'utf8');
}

beforeAll(() => void runNode('--import', 'tsx', 'build.ts'));

it('requires only the packages that its manifest declares', () => {
  const { dependencies } = JSON.parse(readOutput('package.json'));

  const requiredPackages = [...readOutput('index.js').matchAll(/require\("((?:@[^/]+\/)?[^/"]+)/g)]
    .map(([, name]) => name)
    .filter((name) => !isBuiltin(name));

  expect(new Set(requiredPackages)).toEqual(new Set(Object.keys(dependencies)));
});

it('holds no sandbox verifier', () => {
  expect(readOutput('index.js')).not.toMatch(/sandbox/i);
});

it('lists its functions before any secret has a value', () => {
  const names = runNode('--print', "Object.keys(require('./lib')).join()");

  expect(names.trim().split(',')).toEqual(
    expect.arrayContaining(['getProducts', 'sendReminderEmails', 'checkPriceDrops']),
  );
});
