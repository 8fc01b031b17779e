import { stat } from 'node:fs/promises';
import { resolve } from 'node:path';

export async function resolveInputFile(fileName: string) {
  // npm runs scripts in the project root, and sets INIT_CWD to the caller's directory.
  const path = resolve(process.env.INIT_CWD ?? '.', fileName);
  const stats = await stat(path);
  if (stats.isDirectory()) throw new Error(`${path} is a directory`);
  return { path, sizeBytes: stats.size };
}

/** Prints the result of `getOutput` as JSON, or its error as one line with exit code 1. */
export async function runFileCommand(
  commandName: string,
  getOutput: (args: string[]) => Promise<object>,
): Promise<void> {
  try {
    console.log(JSON.stringify(await getOutput(process.argv.slice(2)), null, 2));
  } catch (error) {
    console.error(`${commandName}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}
