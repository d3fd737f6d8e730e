import { fileURLToPath } from 'node:url';
import express from 'express';
import { runExpo } from './expo.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('browser/dist', import.meta.url));

/** Builds the app for the browser in production mode. It is not minified, to keep stack traces readable. */
export function exportBrowserBuild() {
  return runExpo('dev/browser', ['export', '--platform', 'web', '--no-minify']);
}

export const serveBrowserBuild = express.static(OUTPUT_DIRECTORY);
