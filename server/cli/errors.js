export const EXIT_CODES = { failure: 1, usage: 2, unavailable: 3 };

export class CommandError extends Error {
  constructor(message, exitCode) {
    super(message);
    this.name = 'CommandError';
    this.exitCode = exitCode;
  }
}

export function createUsageError(message) {
  return new CommandError(message, EXIT_CODES.usage);
}
