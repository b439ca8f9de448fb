import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { format, resolveConfig } from 'prettier';

import { buildBundledData } from './buildBundledData';

const USAGE = 'Usage: npm run policies:import -- DIRECTORY [--check]';
const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/lib/policies');

async function writeJson(filePath: string, value: unknown): Promise<void> {
  const options = { ...(await resolveConfig(filePath)), filepath: filePath };
  writeFileSync(filePath, await format(JSON.stringify(value), options));
}

async function importPolicies(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { check: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [recordDirectory] = positionals;
  assert.ok(recordDirectory !== undefined && positionals.length === 1, USAGE);

  for (const [fileName, expectedData] of Object.entries(buildBundledData(recordDirectory))) {
    const filePath = path.join(OUTPUT_DIRECTORY, fileName);
    if (values.check) {
      assert.deepEqual(JSON.parse(readFileSync(filePath, 'utf8')), expectedData);
      console.log(`${fileName} matches the records in ${recordDirectory}`);
    } else {
      await writeJson(filePath, expectedData);
      console.log(`Wrote ${fileName}`);
    }
  }
}

importPolicies().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
