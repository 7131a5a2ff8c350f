// Exports the iOS and Android release bundles, and fails if one holds development or test code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'build/release';
const NON_PRODUCTION_SOURCE = /^\/?(dev|test|e2e|bench)\/|^\/?src\/.*__tests__/;
const PLATFORMS = ['ios', 'android'];

function listBundledSources(platform: string): string[] {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.hbc.map'));
  if (!mapName) throw new Error(`${directory} has no source map of a Hermes bytecode bundle.`);
  const sourceMap = readFileSync(join(directory, mapName), 'utf8');
  return (JSON.parse(sourceMap) as { sources: string[] }).sources;
}

const platformOptions = PLATFORMS.flatMap((platform) => ['-p', platform]);
execFileSync(
  'expo',
  ['export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      API_URL: 'https://api.example.com',
      TERMS_URL: 'https://example.com/terms',
      PRIVACY_URL: 'https://example.com/privacy',
    },
  },
);

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.tsx.`);
  }
  const unexpectedSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (unexpectedSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${unexpectedSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none for development or tests`);
}
