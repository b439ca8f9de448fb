// Exports both Hermes bundles to dist/, and fails if one is too large or contains tooling.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findBundleFaults } from './bundleFaults';
import { runCli } from './runCli';

const OUTPUT_DIRECTORY = 'dist';

const readJson = (filePath: string) => JSON.parse(readFileSync(filePath, 'utf8'));

runCli([
  'expo',
  'export',
  '--platform=ios',
  '--platform=android',
  '--source-maps',
  `--output-dir=${OUTPUT_DIRECTORY}`,
]);

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const byteCount = statSync(bundlePath).size;
  const { sources } = readJson(`${bundlePath}.map`);
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules`);
  for (const fault of findBundleFaults(byteCount, sources)) {
    console.error(`The ${platform} bundle ${fault}`);
    process.exitCode = 1;
  }
}
