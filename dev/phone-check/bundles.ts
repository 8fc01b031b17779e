import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { assertIncludesAll } from './assert-includes-all';
import {
  PLATFORMS,
  PRODUCTION_PROJECT_DIRECTORY,
  runExpoTool,
  type Platform,
} from './expo-projects';

// These also prove that source paths have the form that `findForbiddenSources` expects.
const REQUIRED_SOURCES = [
  '/app/index.ts',
  '/app/src/device/background-location.ts',
  '/app/src/routes/_layout.tsx',
];

const NON_PHONE_WORKSPACE_PATTERN = /^\/(dev|e2e|bench|server|watch)\//;
const TEST_CODE_PATTERN = /^\/(app|core)\/(?!node_modules\/)(.*\/)?(test\/|[^/]+\.test\.tsx?$)/;

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

/** `sources` are source map paths, which are rooted at the repository. */
export function findForbiddenSources(sources: string[]): string[] {
  return sources.filter(
    (source) => NON_PHONE_WORKSPACE_PATTERN.test(source) || TEST_CODE_PATTERN.test(source),
  );
}

export async function checkBundles(temporaryDirectory: string): Promise<void> {
  const outputDirectory = path.join(temporaryDirectory, 'export');
  await exportBundles(outputDirectory);
  const metadata = (await readJson(path.join(outputDirectory, 'metadata.json'))) as ExportMetadata;

  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
    const { sources } = (await readJson(`${bundlePath}.map`)) as { sources: string[] };
    const forbiddenSources = findForbiddenSources(sources);

    assertIncludesAll(sources, REQUIRED_SOURCES, `The ${platform} bundle`);
    assert(
      forbiddenSources.length === 0,
      `The ${platform} bundle must not contain ${forbiddenSources.join(', ')}.`,
    );

    const sizeMb = (await stat(bundlePath)).size / 1e6;
    console.log(
      `Bundle, ${platform}: ${sizeMb.toFixed(1)} MB from ${sources.length} sources, none from dev/ or tests.`,
    );
  }
}

async function exportBundles(outputDirectory: string): Promise<void> {
  const args = ['export', '--platform', 'all', '--source-maps', '--output-dir', outputDirectory];
  // The Hermes compiler ships no binary for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  await runExpoTool('cli', args, PRODUCTION_PROJECT_DIRECTORY);
}

async function readJson(filePath: string): Promise<unknown> {
  return JSON.parse(await readFile(filePath, 'utf8'));
}
