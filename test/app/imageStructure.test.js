import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspectImage } from '@flagfall/app/components/documents/imageStructure.js';
import { createImage, createPdf } from '../support/documentFiles.js';

const jpeg = await createImage(60, 40).jpeg().toBuffer();

/** Returns `jpeg` with `payload` in an APP1 segment, which is where EXIF keeps a thumbnail. */
function embedInJpeg(payload) {
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, 0]);
  segmentHeader.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, payload, jpeg.subarray(2)]);
}

const IMAGES = {
  'a JPEG': jpeg,
  'a progressive JPEG': await createImage(60, 40).jpeg({ progressive: true }).toBuffer(),
  'a JPEG with a thumbnail': embedInJpeg(await createImage(6, 4).jpeg().toBuffer()),
  'a PNG': await createImage(60, 40).png().toBuffer(),
};

for (const [name, image] of Object.entries(IMAGES)) {
  test(`${name} is complete, with its pixel count`, () => {
    const { pixelCount, isComplete } = inspectImage(image);

    assert.deepEqual({ pixelCount, isComplete }, { pixelCount: 2400, isComplete: true });
  });

  test(`${name} truncated at any length is incomplete`, () => {
    for (let length = 4; length < image.length; length++) {
      assert.equal(inspectImage(image.subarray(0, length)).isComplete, false, `length ${length}`);
    }
  });
}

test('a JPEG followed by a motion photo’s video is complete', () => {
  const video = Buffer.from([0, 0xff, 0xda, 1, 0xff]);

  assert.equal(inspectImage(Buffer.concat([jpeg, video])).isComplete, true);
});

test('another format is not inspected', () => {
  assert.equal(inspectImage(createPdf()), null);
});
