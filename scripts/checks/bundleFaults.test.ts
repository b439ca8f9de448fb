import { findBundleFaults } from './bundleFaults';

const SOURCES = ['/index.ts', '/src/registerApp.tsx', '/node_modules/library/dev/index.js'];

test('accepts a bundle of exactly the limit', () => {
  expect(findBundleFaults(5_500_000, SOURCES)).toEqual([]);
});

test('reports a bundle one byte over the limit', () => {
  expect(findBundleFaults(5_500_001, SOURCES)).toEqual([expect.stringContaining('5500001 bytes')]);
});

test.each(['/dev/switches.ts', '/test/fakes/services.ts', '/src/lib/rows.test.ts'])(
  'reports %s',
  (source) => {
    expect(findBundleFaults(1, [...SOURCES, source])).toEqual([`contains ${source}`]);
  },
);

test('reports source paths of another format, which would hide a dev module', () => {
  expect(findBundleFaults(1, ['index.ts', 'dev/switches.ts'])).toEqual([expect.stringContaining('format')]);
});
