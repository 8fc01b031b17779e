import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAutolinking } from '../phone-check/autolinking';
import { checkBundles } from '../phone-check/bundles';
import { checkNativeConfig } from '../phone-check/native-config';

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'boat-logging-phone-'));
try {
  await checkAutolinking();
  await checkNativeConfig(temporaryDirectory);
  await checkBundles(temporaryDirectory);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  await rm(temporaryDirectory, { recursive: true });
}
