/**
 * Serves dev/ to Expo Go, a development build and the browser.
 * Usage: npm run dev [-- OPTIONS], with the options of `expo start`.
 */
import { runExpo } from './runExpo';

runExpo(['start', 'dev', '--go', ...process.argv.slice(2)], { stdio: 'inherit' });
