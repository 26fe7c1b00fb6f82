import pino from 'pino';

// An error's message can quote what a parent wrote, so only its kind and its place are logged.
const describeError = ({ name, code, constraint, responseCode, stack = '' }) => ({
  name,
  code,
  constraint,
  responseCode,
  stack: stack.match(/^ {4}at .*:\d+:\d+\)?$/gm)?.map((frame) => frame.trim()),
});

export const createLogger = (options, destination) =>
  pino({ ...options, serializers: { error: describeError } }, destination);
