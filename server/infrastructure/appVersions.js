import * as z from 'zod';

/** The only release that sends no version. */
export const FIRST_APP_VERSION = '1.0.0';

export const appVersionSchema = z
  .string()
  .regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/, 'must be a version, such as 1.1.0')
  .default(FIRST_APP_VERSION);
