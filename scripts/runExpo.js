import { execFileSync } from 'node:child_process';
import { resolveProjectPath } from './projectFiles';

/**
 * Runs Expo CLI in the repository root, without network access, an Expo account or telemetry.
 * Returns its standard output unless stdio is 'inherit'. Throws if it exits with an error.
 */
export function runExpo(commandArguments, { stdio = 'pipe', env = {} } = {}) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: resolveProjectPath(),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio,
  });
}
