/** Checks what can be checked of the native projects without Xcode or the Android SDK. */
import { AndroidConfig } from 'expo/config-plugins';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, runCheck, runExpoCommand } from './expoCli';
import { listFiles } from './listFiles';
import { listAndroidLibraryDirectories, listLinkedModuleClasses } from './native/autolinking';
import { ALLOWED_PERMISSIONS, findPermissionProblems, mergePermissions } from './native/permissions';
import { findSyntaxErrorLine } from './native/syntax';

const BILLING_MODULE_CLASSES = ['StoreBillingModule', 'app.sparepath.storebilling.StoreBillingModule'];
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules'];
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

function checkAutolinking(): string[] {
  const linkedClasses = listLinkedModuleClasses();
  console.log(`Autolinking: ${linkedClasses.length} module classes`);
  return BILLING_MODULE_CLASSES.filter((name) => !linkedClasses.includes(name)).map(
    (name) => `Autolinking does not register ${name}`,
  );
}

/** Prebuild edits package.json and adds android/ and ios/, so it runs in a copy. */
function generateNativeProjects(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  runExpoCommand('expo', ['prebuild', '--no-install'], outputDirectory);
  console.log('Prebuild: generated the iOS and Android projects');
}

async function checkPermissions(prebuildDirectory: string): Promise<string[]> {
  const { readAndroidManifestAsync } = AndroidConfig.Manifest;
  const appManifest = await readAndroidManifestAsync(
    path.join(prebuildDirectory, 'android/app', MANIFEST_PATH),
  );
  const libraryManifests = await Promise.all(
    listAndroidLibraryDirectories()
      .map((directory) => path.join(directory, MANIFEST_PATH))
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => readAndroidManifestAsync(manifestPath)),
  );
  const permissions = mergePermissions(appManifest, libraryManifests);
  console.log(`Android permissions, from the app and ${libraryManifests.length} libraries:`);
  permissions.forEach((name) => console.log(`  ${name}: ${ALLOWED_PERMISSIONS[name] ?? 'not allowed'}`));
  return findPermissionProblems(permissions);
}

async function checkSyntax(language: 'swift' | 'kotlin', filePattern: RegExp): Promise<string[]> {
  const filePaths = listFiles(path.join(PROJECT_ROOT, 'modules'), filePattern);
  if (filePaths.length === 0) return [`modules/ contains no ${language} source`];
  const problems: string[] = [];
  for (const filePath of filePaths) {
    const line = await findSyntaxErrorLine(language, readFileSync(filePath, 'utf8'));
    if (line !== null) problems.push(`Syntax error at ${path.relative(PROJECT_ROOT, filePath)}:${line}`);
  }
  console.log(`Syntax: parsed ${filePaths.length} ${language} files`);
  return problems;
}

void runCheck(async (temporaryDirectory) => {
  generateNativeProjects(temporaryDirectory);
  return [
    ...checkAutolinking(),
    ...(await checkPermissions(temporaryDirectory)),
    ...(await checkSyntax('swift', /\.swift$/)),
    ...(await checkSyntax('kotlin', /\.kt$/)),
  ];
});
