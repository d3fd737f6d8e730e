import { expect, jest, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import { files } from '../../app/device/files.js';
import { sharing } from '../../app/device/sharing.js';
import { createApiClient } from '../../app/services/apiClient.js';
import { sendUpload } from '../../app/services/upload.js';
import { serveResponses } from './support/nativeNetwork.js';

jest.mock('expo-document-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DECODED_IMAGE = { nativeRefType: 'image' };

function createTemporaryFile() {
  const file = new File(Paths.cache, 'licence.jpg');
  file.write('content');
  return file.uri;
}

function stubImage(size) {
  const image = { ...size, saveAsync: async () => ({ uri: 'file:///shrunk.jpg' }) };
  const context = { resize: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  Image.loadAsync.mockResolvedValue(DECODED_IMAGE);
  return context;
}

function uploadLicence(uri) {
  return sendUpload(createApiClient({ apiUrl: 'https://api.example.com' }), files, {
    method: 'post',
    url: '/drivers',
    jsonFields: { profile: {} },
    fileFields: { licence: { uri, name: 'licence.jpg', mimeType: 'image/jpeg' } },
    onProgress: () => {},
  });
}

test('a cancelled pick is null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile(['image/*'])).toBeNull();
});

test('a large photo is shrunk to 2000 px', async () => {
  const context = stubImage({ width: 3000, height: 4000 });
  await files.shrinkImage(createTemporaryFile());
  expect(context.resize).toHaveBeenCalledWith({ width: 1500, height: 2000 });
});

test('a photo is downsampled while it is decoded', async () => {
  stubImage({ width: 1500, height: 2000 });
  const uri = createTemporaryFile();
  await files.shrinkImage(uri);
  expect(Image.loadAsync).toHaveBeenCalledWith(uri, { maxWidth: 2000, maxHeight: 2000 });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(DECODED_IMAGE);
});

test('shrinking leaves no copy in the decoder’s cache', async () => {
  stubImage({ width: 800, height: 600 });
  await files.shrinkImage(createTemporaryFile());
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('shrinking deletes the temporary original', async () => {
  stubImage({ width: 800, height: 600 });
  const uri = createTemporaryFile();
  await files.shrinkImage(uri);
  expect(new File(uri).exists).toBe(false);
});

test('a kept file moves to the document directory', async () => {
  const keptUri = await files.keepFile(createTemporaryFile());
  expect(keptUri).toContain(Paths.document.uri);
  expect(await files.getFileSize(keptUri)).toBe('content'.length);
});

test('an upload reaches the native module as multipart parts', async () => {
  const requests = serveResponses({ '/drivers': {} });
  const uri = createTemporaryFile();
  await Promise.all([uploadLicence(uri), jest.advanceTimersByTimeAsync(100)]);
  const [{ data, headers }] = requests;
  expect(data.formData).toMatchObject([
    { fieldName: 'profile', string: '{}' },
    { fieldName: 'licence', uri, type: 'image/jpeg' },
  ]);
  // The native module sets it, with the boundary.
  expect(headers).not.toHaveProperty('content-type');
});

test('uploading a deleted file asks for the document again', async () => {
  const keptUri = await files.keepFile(createTemporaryFile());
  await files.deleteKeptFiles();
  await expect(uploadLicence(keptUri)).rejects.toThrow('Add that document again');
});

test('a shared statement holds the given bytes', async () => {
  await sharing.shareCsvFile('statement.csv', new TextEncoder().encode('a,b'));
  const [uri] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('a,b');
});
