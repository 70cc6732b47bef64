import { readdirSync } from 'node:fs';
import path from 'node:path';

import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

interface GroupChild {
  fileRef: string;
  basename: string;
}

/** The part of the untyped `xcode` package that this plugin calls. */
interface XcodeProject {
  generateUuid: () => string;
  getTarget: (productType: string) => { uuid: string };
  findPBXGroupKey: (criteria: { name: string }) => string;
  findPBXVariantGroupKey: (criteria: { name: string }) => string | undefined;
  pbxCreateVariantGroup: (name: string) => string;
  addKnownRegion: (language: string) => void;
  addFile: (filePath: string, groupKey: string) => void;
  addToPbxGroup: (child: GroupChild, groupKey: string) => void;
  addToPbxBuildFileSection: (buildFile: GroupChild) => void;
  addToPbxResourcesBuildPhase: (buildFile: GroupChild) => void;
  hash: { project: { objects: { PBXVariantGroup?: object } } };
}

const STRINGS_FILE_PATH = /^[\w-]+\.lproj\/\w+\.strings$/;

/** A variant group is Xcode's one resource for all the translations of `fileName`. Returns its key. */
function createVariantGroup(project: XcodeProject, appGroupName: string, fileName: string): string {
  project.hash.project.objects.PBXVariantGroup ??= {};
  const buildFile = {
    uuid: project.generateUuid(),
    fileRef: project.pbxCreateVariantGroup(fileName),
    basename: fileName,
    group: 'Resources',
    target: project.getTarget('com.apple.product-type.application').uuid,
  };
  project.addToPbxGroup(buildFile, project.findPBXGroupKey({ name: appGroupName }));
  project.addToPbxBuildFileSection(buildFile);
  project.addToPbxResourcesBuildPhase(buildFile);
  return buildFile.fileRef;
}

/**
 * Adds each Swift file and each `<language>.lproj/<table>.strings` file of `directory` to the app target, by reference.
 * Xcode extracts App Intents from the app target, but not from the static pod of an Expo module.
 */
const withAppIntents: ConfigPlugin<{ directory: string }> = (config, { directory }) =>
  withXcodeProject(config, (projectConfig) => {
    const { projectRoot, platformProjectRoot } = projectConfig.modRequest;
    const project = projectConfig.modResults as XcodeProject;
    const groupName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    const sourceDirectory = path.join(projectRoot, directory);

    for (const relativePath of readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' }).sort()) {
      const filepath = path.relative(platformProjectRoot, path.join(sourceDirectory, relativePath));
      if (relativePath.endsWith('.swift')) {
        IOSConfig.XcodeUtils.addBuildSourceFileToGroup({ filepath, groupName, project });
      } else if (STRINGS_FILE_PATH.test(relativePath)) {
        const name = path.basename(relativePath);
        project.addKnownRegion(path.basename(path.dirname(relativePath), '.lproj'));
        project.addFile(
          filepath,
          project.findPBXVariantGroupKey({ name }) ?? createVariantGroup(project, groupName, name),
        );
      }
    }
    return projectConfig;
  });

export default withAppIntents;
