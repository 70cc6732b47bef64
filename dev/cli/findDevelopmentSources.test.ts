import { findDevelopmentSources } from './findDevelopmentSources';

test('finds a module from dev/', () => {
  expect(findDevelopmentSources(['/index.tsx', '/dev/fakes/fakeAuth.ts'])).toEqual(['/dev/fakes/fakeAuth.ts']);
});

test("ignores a package's own dev directory", () => {
  expect(findDevelopmentSources(['/index.tsx', '/node_modules/expo/dev/index.js'])).toEqual([]);
});

test('throws when the paths are not relative to the repository root', () => {
  expect(() => findDevelopmentSources(['/safi/index.tsx', '/safi/dev/fakes/fakeAuth.ts'])).toThrow('path format');
});
