import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

interface Reference {
  value: string;
  comment: string;
}

/** The part of the untyped `xcode` package that this plugin calls. */
interface XcodeProject {
  generateUuid: () => string;
  findPBXGroupKey: (criteria: { name: string }) => string;
  /** Returns null when the project already has `filePath`. */
  addFile: (filePath: string, groupKey: string) => object | null;
  addToPbxBuildFileSection: (buildFile: object) => void;
  hash: { project: { objects: { PBXResourcesBuildPhase: Record<string, { files: Reference[] }> } } };
}

const TARGET_NAME = 'expo-sharing-extension';
const MANIFEST_NAME = 'PrivacyInfo.xcprivacy';
const DISPLAY_NAME_VALUE = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]+/;

/** Expo's `addResourceFileToGroup` would select the app's phase: expo-sharing gives its own a nonstandard name. */
function addExtensionResource(project: XcodeProject, fileName: string): void {
  const file = project.addFile(fileName, project.findPBXGroupKey({ name: TARGET_NAME }));
  if (!file) return;
  const uuid = project.generateUuid();
  project.addToPbxBuildFileSection({ ...file, uuid, group: 'Resources' });

  const [, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME) as [
    string,
    { buildPhases: Reference[] },
  ];
  const resourcePhases = project.hash.project.objects.PBXResourcesBuildPhase;
  for (const phase of target.buildPhases) {
    resourcePhases[phase.value]?.files.push({ value: uuid, comment: `${fileName} in Resources` });
  }
}

/**
 * Gives expo-sharing's extension the app's name, and the privacy manifest that App Store Connect requires of it.
 * Mods run in reverse order, so this plugin must be listed before expo-sharing.
 */
const withShareExtensionMetadata: ConfigPlugin = (config) =>
  withXcodeProject(config, (projectConfig) => {
    const { projectRoot, platformProjectRoot } = projectConfig.modRequest;
    const targetDirectory = path.join(platformProjectRoot, TARGET_NAME);

    const infoPath = path.join(targetDirectory, 'Info.plist');
    writeFileSync(infoPath, readFileSync(infoPath, 'utf8').replace(DISPLAY_NAME_VALUE, config.name));

    copyFileSync(
      path.join(projectRoot, 'plugins/shareExtension', MANIFEST_NAME),
      path.join(targetDirectory, MANIFEST_NAME),
    );
    addExtensionResource(projectConfig.modResults as XcodeProject, MANIFEST_NAME);
    return projectConfig;
  });

export default withShareExtensionMetadata;
