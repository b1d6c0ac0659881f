import { checkSystem } from '../src/services/projects/checkSystem';

/** Returns the first check of system with this code, or undefined. */
export function findCheck(system, code) {
  return checkSystem(system).checks.find((check) => check.code === code);
}
