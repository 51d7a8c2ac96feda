/** Exports the production bundles for iOS and Android, and fails if one contains development code. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { findBundleProblems } from './bundleSources';
import { runCheck, runExpoCommand } from './expoCli';
import { listFiles } from './listFiles';

const PLATFORMS = ['ios', 'android'];
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exportBundles(outputDirectory: string): void {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
  runExpoCommand('expo', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
}

function checkPlatform(outputDirectory: string, platform: string): string[] {
  const bundlePaths = listFiles(path.join(outputDirectory, '_expo/static/js', platform), /\.(hbc|js)$/);
  const sources = bundlePaths.flatMap(
    (bundlePath) => sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))).sources,
  );
  const byteCount = bundlePaths.reduce((total, bundlePath) => total + statSync(bundlePath).size, 0);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB from ${sources.length} sources`);
  return findBundleProblems(sources).map((problem) => `${platform}: ${problem}`);
}

void runCheck(async (outputDirectory) => {
  exportBundles(outputDirectory);
  return PLATFORMS.flatMap((platform) => checkPlatform(outputDirectory, platform));
});
