// The entry point of a child process that encodes the image on its standard input.
import { encodeImage } from './imageEncoding.js';

const buffer = Buffer.concat(await process.stdin.toArray());
process.send({ image: await encodeImage(buffer) });
