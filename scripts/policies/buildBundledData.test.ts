import path from 'node:path';

import policyFile from '@/lib/policies/policies.json';
import uncoveredStores from '@/lib/policies/uncoveredStores.json';

import aliases from './aliases.json';
import { buildBundledData } from './buildBundledData';

const RECORD_DIRECTORY = path.join(__dirname, '../../docs/policies');

test('the bundled files are built from the current records', () => {
  expect(buildBundledData(RECORD_DIRECTORY)).toEqual({
    'policies.json': policyFile,
    'uncoveredStores.json': uncoveredStores,
  });
});

test('fields for maintainers stay out of the bundle', () => {
  expect(JSON.stringify(buildBundledData(RECORD_DIRECTORY))).not.toMatch(/"(evidence|readingNotes|reason)"/);
});

test('every alias belongs to a store', () => {
  const storeIds = [...policyFile.policies, ...uncoveredStores].map(({ id }) => id);
  expect(storeIds).toEqual(expect.arrayContaining(Object.keys(aliases)));
});
