import { cp } from 'node:fs/promises';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';

const { IOSConfig, withDangerousMod, withXcodeProject } = configPlugins;

// The 96 px icon is 24 dp at this density. expo-location also looks it up by this name.
const ANDROID_ICON_PATH = 'drawable-xxxhdpi/notification_icon.png';

function withAndroidResources(config, { iconPath, soundPath }) {
  async function copyResources(modConfig) {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const copyResource = (sourcePath, resourcePath) =>
      cp(
        path.join(projectRoot, sourcePath),
        path.join(platformProjectRoot, 'app/src/main/res', resourcePath),
      );
    await copyResource(iconPath, ANDROID_ICON_PATH);
    await copyResource(soundPath, `raw/${path.basename(soundPath)}`);
    return modConfig;
  }
  return withDangerousMod(config, ['android', copyResources]);
}

function withIosSound(config, { soundPath }) {
  return withXcodeProject(config, async (modConfig) => {
    const { projectRoot, platformProjectRoot, projectName } = modConfig.modRequest;
    const resourcePath = path.join(projectName, path.basename(soundPath));
    await cp(path.join(projectRoot, soundPath), path.join(platformProjectRoot, resourcePath));
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project: modConfig.modResults,
      groupName: projectName,
      filepath: resourcePath,
      isBuildFile: true,
    });
    return modConfig;
  });
}

/** Adds `iconPath` and `soundPath` as native resources: a notification cannot use Metro's assets. */
export default function withNotificationResources(config, paths) {
  return withIosSound(withAndroidResources(config, paths), paths);
}
