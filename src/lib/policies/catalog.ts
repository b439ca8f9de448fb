import policyFile from './policies.json';
import type { PolicyCatalog } from './types';
import uncoveredStores from './uncoveredStores.json';

// A JSON import widens every literal to `string`. catalog.test.ts validates the data against the schema.
export const bundledCatalog = { ...policyFile, uncoveredStores } as PolicyCatalog;
