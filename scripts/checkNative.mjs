// The checks of the native projects that need no platform SDK: autolinking, codegen and versions.
import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runReactNative } from './runReactNative.mjs';

const readJson = filePath => JSON.parse(readFileSync(filePath, 'utf8'));
const manifest = readJson('package.json');

function listNativePackages() {
  return Object.keys(manifest.dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(fileName => fileName.endsWith('.podspec')),
  );
}

function checkAutolinking(packageNames) {
  const { project, dependencies } = JSON.parse(runReactNative('config'));
  assert.equal(project.android.applicationId, 'app.gridcall');
  assert.ok(existsSync(`${project.ios.sourceDir}/Podfile`), 'ios/Podfile is missing');
  for (const name of packageNames) {
    for (const platform of ['android', 'ios']) {
      assert.ok(dependencies[name]?.platforms[platform], `${name} does not link on ${platform}`);
    }
  }
  console.log(`Autolinking: ${packageNames.length} packages link on Android and iOS.`);
}

function checkCodegen(packageNames) {
  const libraryNames = packageNames
    .map(name => readJson(`node_modules/${name}/package.json`).codegenConfig)
    .filter(codegenConfig => codegenConfig && !codegenConfig.includesGeneratedCode)
    .map(codegenConfig => codegenConfig.name);

  for (const platform of ['android', 'ios']) {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'gridcall-codegen-'));
    try {
      runReactNative('codegen', '--platform', platform, '--outputPath', outputDirectory);
      const outputPaths = readdirSync(outputDirectory, { recursive: true });
      for (const libraryName of libraryNames) {
        assert.ok(
          outputPaths.some(outputPath => outputPath.includes(libraryName)),
          `Codegen wrote nothing for ${libraryName} on ${platform}`,
        );
      }
    } finally {
      rmSync(outputDirectory, { recursive: true });
    }
  }
  console.log(`Codegen: ${libraryNames.length} specifications generate for Android and iOS.`);
}

function checkVersions() {
  const { version } = readJson('app.json');
  const xcodeProject = readFileSync('ios/Gridcall.xcodeproj/project.pbxproj', 'utf8');
  assert.equal(manifest.version, version, `package.json must have app.json's version ${version}`);
  for (const [, xcodeVersion] of xcodeProject.matchAll(/MARKETING_VERSION = (.+);/g)) {
    assert.equal(xcodeVersion, version, `MARKETING_VERSION must be app.json's version ${version}`);
  }
  console.log(`Version: ${version} in app.json, package.json and the Xcode project.`);
}

function checkInfoPlist() {
  const plist = readFileSync('ios/Gridcall/Info.plist', 'utf8');
  // App Store Connect requires these for the APIs that the map and share libraries link.
  for (const key of ['NSLocationWhenInUseUsageDescription', 'NSPhotoLibraryUsageDescription']) {
    assert.match(plist, new RegExp(`${key}</key>\\s*<string>[^<]`), `Info.plist lacks ${key}`);
  }
  assert.match(
    plist,
    /UIViewControllerBasedStatusBarAppearance<\/key>\s*<true/,
    "The native stack's statusBarStyle requires UIViewControllerBasedStatusBarAppearance to be true",
  );
  console.log('Info.plist: purpose strings and status bar mode are set.');
}

const nativePackages = listNativePackages();
checkAutolinking(nativePackages);
checkCodegen(nativePackages);
checkVersions();
checkInfoPlist();
