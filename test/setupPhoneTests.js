import 'react-native-gesture-handler/jestSetup';
import { format } from 'node:util';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The stack navigator imports InteractionManager, whose deprecation notice would print per file.
jest.mock('react-native/Libraries/Utilities/warnOnce');

// React's development build captures a stack per element, which is slow at Jest's 100 frames.
Error.stackTraceLimit = 10;

let consoleErrorSpy;

beforeEach(() => {
  consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
});

// A test that expects console.error output calls console.error.mockClear() before it ends.
afterEach(() => {
  const messages = consoleErrorSpy.mock.calls.map((callArguments) => format(...callArguments));
  consoleErrorSpy.mockRestore();
  if (messages.length > 0) {
    throw new Error(`Unexpected console.error:\n${messages[0]}`);
  }
});

afterEach(() => {
  jest.useRealTimers();
});
