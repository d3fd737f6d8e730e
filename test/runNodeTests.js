// Node's own default, one file for each core, would exhaust PostgreSQL's connections on a large machine.
import { spawnSync } from 'node:child_process';
import { NODE_FILE_CONCURRENCY } from './concurrency.js';

const options = [
  '--test',
  `--test-concurrency=${NODE_FILE_CONCURRENCY}`,
  '--test-timeout=300000',
  '--test-reporter=spec',
];
const filePaths = process.argv.slice(2);
const { status } = spawnSync(process.execPath, [...options, ...filePaths], { stdio: 'inherit' });
process.exit(status ?? 1);
