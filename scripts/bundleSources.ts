const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e)\/|\.test\.[^/]+$/;
const APP_SOURCE = '/src/App.tsx';

/** `sources` are a source map's paths, which Metro writes from the project root with a leading slash. */
export function findBundleProblems(sources: string[]): string[] {
  // If the path format changed, the pattern would match nothing and the check would always pass.
  if (!sources.includes(APP_SOURCE)) return [`The source map does not list ${APP_SOURCE}`];
  return sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `The production bundle contains ${source}`);
}
