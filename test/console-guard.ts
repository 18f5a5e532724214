// Fails each test that logs a warning or an error.
import { format } from 'node:util';

/** react-native-modal triggers this notice from React Native. */
const MODAL_DEPRECATION = /^InteractionManager has been deprecated/;

const messages = [];

const recordMessage = (...values) => {
  const message = format(...values);
  if (!MODAL_DEPRECATION.test(message)) messages.push(message);
};

console.warn = recordMessage;
console.error = recordMessage;

/** Returns the messages so far, which then no longer fail the test. */
export const takeConsoleMessages = () => messages.splice(0);

afterEach(() => {
  const [firstMessage] = takeConsoleMessages();
  if (firstMessage)
    throw new Error(`Unexpected console output: ${firstMessage}`);
});
