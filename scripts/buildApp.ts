// Exports the production Hermes bundles into dist/, and checks their sources and size.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY, runExpo } from './expoCli';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 9_000_000;
const TOOLING_SOURCE = /^\/?(dev|test|e2e|bench)\/|\.test\.tsx?$/;

function checkBundle(platform: string): void {
  const directory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${directory} holds no Hermes bundle`);
  const bundlePath = path.join(directory, bundleName);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const toolingSources = sources.filter((source) => TOOLING_SOURCE.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${toolingSources.join(', ')}`);
  }

  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB from ${sources.length} modules`);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
}

async function buildApp(): Promise<void> {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo(['export', '--source-maps', ...platformArguments], ROOT_DIRECTORY);
  PLATFORMS.forEach(checkBundle);
}

void buildApp();
