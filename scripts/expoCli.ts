import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Runs an installed Expo command without network access and returns its stdout. Throws if it fails. */
export function runExpoCommand(
  command: 'expo' | 'expo-modules-autolinking',
  args: string[],
  workingDirectory = PROJECT_ROOT,
): string {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules', '.bin', command), args, {
    cwd: workingDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Runs `check` with a temporary directory, prints the problems that it returns, and sets the exit code. */
export async function runCheck(check: (temporaryDirectory: string) => Promise<string[]>): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'sparepath-'));
  try {
    const problems = await check(temporaryDirectory);
    problems.forEach((problem) => console.error(`FAIL ${problem}`));
    process.exitCode = problems.length === 0 ? 0 : 1;
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}
