import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { runExpo } from '../../dev/expo.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const UNTRACKED_NAME_PATTERN = /^(android|ios|dist|node_modules|\..*)$/;

/** Copies app/ to a temporary directory, because prebuild writes into its project. */
export async function copyReleaseProject() {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'flagfall-prebuild-'));
  const projectDirectory = path.join(temporaryDirectory, 'app');
  await cp(path.join(ROOT_DIRECTORY, 'app'), projectDirectory, {
    recursive: true,
    filter: (sourcePath) => !UNTRACKED_NAME_PATTERN.test(path.basename(sourcePath)),
  });
  await symlink(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(temporaryDirectory, 'node_modules'),
    'junction',
  );
  const getPath = (filePath) => path.join(projectDirectory, filePath);
  return {
    getPath,
    readFile: (filePath, encoding) => readFile(getPath(filePath), encoding),
    runPrebuild: (apiUrl) =>
      runExpo(projectDirectory, ['prebuild', '--no-install'], { EXPO_PUBLIC_API_URL: apiUrl }),
    remove: () => rm(temporaryDirectory, { recursive: true }),
  };
}
