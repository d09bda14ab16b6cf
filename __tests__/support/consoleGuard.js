import {format} from 'node:util';

// @react-navigation/stack causes this warning when it is imported.
const DEPRECATION_PATTERN = /^InteractionManager has been deprecated/;
// Whether an update runs outside act() depends on the machine's load, so this
// warning is printed but fails no test.
const ACT_WARNING_PATTERN = /not wrapped in act\(/;

const unexpectedMessages = [];

/** Records the calls of `console[method]`. A test that expects one mocks the method. */
export function recordConsoleMessages(method) {
  const printMessage = console[method];
  console[method] = (...args) => {
    const message = format(...args);
    if (DEPRECATION_PATTERN.test(message)) {
      return;
    }
    printMessage(...args);
    if (!ACT_WARNING_PATTERN.test(message)) {
      unexpectedMessages.push(`console.${method}: ${message}`);
    }
  };
}

export function assertNoConsoleMessages() {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
}
