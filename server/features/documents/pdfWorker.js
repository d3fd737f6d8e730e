import { parentPort, workerData } from 'node:worker_threads';
import { getDocumentProxy } from 'unpdf';

try {
  await getDocumentProxy(workerData, { verbosity: 0, isEvalSupported: false });
  parentPort.postMessage(null);
} catch (error) {
  parentPort.postMessage(error.name);
}
