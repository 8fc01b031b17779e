import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import type { FullConfig, FullResult, Reporter, Suite } from '@playwright/test/reporter';

export const CHECKED_PATH_ANNOTATION = 'checkedPath';

const ROUTES_DIRECTORY = resolve(import.meta.dirname, '../../app/src/routes');
/** Layouts and redirects, which have no screen of their own. */
const NON_SCREEN_PATTERN = /(_layout|\+not-found)\.tsx$/;

function listFiles(directory: string, suffix: string) {
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  return paths.filter((path) => path.endsWith(suffix) && !path.includes('node_modules'));
}

/** "(app)/trips/[id]/index.tsx" is shown at "/trips/" and a UUID. */
function getPathPattern(routeFile: string) {
  const path = routeFile.replace(/\(\w+\)\//g, '').replace(/\/?(index)?\.tsx$/, '');
  return new RegExp(`^/${path.replace('[id]', '[0-9a-f-]{36}')}$`);
}

/** Fails a run of all spec files in which a route of the app had no `checkScreen`. */
export default class ScreenCoverageReporter implements Reporter {
  private suite: Suite;
  private specFileCount: number;

  onBegin({ rootDir }: FullConfig, suite: Suite) {
    this.suite = suite;
    this.specFileCount = listFiles(rootDir, '.spec.ts').length;
  }

  async onEnd({ status }: FullResult) {
    const tests = this.suite.allTests().filter(({ results }) => results.length > 0);
    const isFullRun = new Set(tests.map((test) => test.location.file)).size === this.specFileCount;
    if (status !== 'passed' || !isFullRun) return;

    const checkedPaths = tests
      .flatMap((test) => test.annotations)
      .filter(({ type }) => type === CHECKED_PATH_ANNOTATION)
      .map(({ description }) => description);
    const uncheckedRoutes = listFiles(ROUTES_DIRECTORY, '.tsx')
      .filter((file) => !NON_SCREEN_PATTERN.test(file))
      .filter((file) => !checkedPaths.some((path) => getPathPattern(file).test(path)));
    if (uncheckedRoutes.length === 0) return;
    console.error(`No test calls checkScreen on these routes:\n${uncheckedRoutes.join('\n')}`);
    return { status: 'failed' as const };
  }
}
