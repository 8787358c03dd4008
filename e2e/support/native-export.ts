import { readdirSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY, runExpo } from './expo-cli';

/** Exports the production entry, and returns the paths of the bundle and its source map. */
export function exportNativeBundle(platform: 'ios' | 'android') {
  const outputDirectory = `build/${platform}`;
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArgs =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo([
    'export',
    '--platform',
    platform,
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...bytecodeArgs,
  ]);

  const bundleDirectory = path.join(ROOT_DIRECTORY, outputDirectory, '_expo/static/js', platform);
  const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`The export has no source map in ${bundleDirectory}.`);
  const sourceMapPath = path.join(bundleDirectory, mapName);
  return { bundlePath: sourceMapPath.replace(/\.map$/, ''), sourceMapPath };
}
