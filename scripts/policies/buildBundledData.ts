import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { catalogSchema } from '@/lib/policies/catalogSchema';

import aliases from './aliases.json';
import release from './release.json';

interface StoreRecord {
  id: string;
  storeName: string;
}

const aliasesById: Record<string, string[]> = aliases;

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function addAliases(record: StoreRecord) {
  return { ...record, aliases: [record.storeName, ...(aliasesById[record.id] ?? [])] };
}

/**
 * The contents of the bundled files, by file name. `recordDirectory` holds `covered/*.json` and `uncovered.json`.
 * The schema throws for an invalid record, and strips the fields that only maintainers read.
 */
export function buildBundledData(recordDirectory: string) {
  const coveredDirectory = path.join(recordDirectory, 'covered');
  const coveredRecords = readdirSync(coveredDirectory)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName) => readJson<StoreRecord>(path.join(coveredDirectory, fileName)));
  const uncoveredRecords = readJson<StoreRecord[]>(path.join(recordDirectory, 'uncovered.json'));

  const { uncoveredStores, ...policyFile } = catalogSchema.parse({
    ...release,
    policies: coveredRecords.map(addAliases),
    uncoveredStores: uncoveredRecords.map(addAliases),
  });
  return { 'policies.json': policyFile, 'uncoveredStores.json': uncoveredStores };
}
