// The entry point of a child process that encodes one image.
import { encodeImage } from './imageEncoding.js';

process.once('message', async (buffer) => {
  process.send({ image: await encodeImage(buffer) });
});
