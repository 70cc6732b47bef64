import { listRepositoryFiles, readProjectFile, runExpo } from './nativeProject';

const moduleConfigs = listRepositoryFiles()
  .filter((filePath) => filePath.endsWith('/expo-module.config.json'))
  .map((filePath) => JSON.parse(readProjectFile(filePath)));

test.each(['android', 'apple'])('links every local module on %s', (platform) => {
  const classNames: string[] = moduleConfigs.flatMap((config) =>
    Object.values<string[]>(config[platform] ?? {}).flat(),
  );

  const resolvedModules = runExpo('autolinking', ['resolve', '--platform', platform, '--json']);

  expect(classNames).not.toEqual([]);
  expect(classNames.filter((className) => !resolvedModules.includes(`"${className}"`))).toEqual([]);
});
