import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = resolve(import.meta.dirname, '../../watch');
export const DEFAULT_WATCH_DIRECTORY = resolve(PROJECT_DIRECTORY, 'dist');

/** Runs in a child process, because Vite's `build` sets NODE_ENV, which Metro would inherit. */
export async function buildWatchBundle(outputDirectory = DEFAULT_WATCH_DIRECTORY): Promise<void> {
  const args = ['run', 'build', '--', '--outDir', outputDirectory, '--emptyOutDir'];
  await promisify(execFile)('npm', args, { cwd: PROJECT_DIRECTORY });
}
