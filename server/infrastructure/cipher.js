import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** Keyed hashing and encryption under DATA_KEY. Ciphertext is stored as IV, tag, data. */
export function createCipher(dataKey) {
  const deriveKey = (purpose) =>
    Buffer.from(hkdfSync('sha256', Buffer.from(dataKey, 'hex'), '', purpose, 32));
  const hashKey = deriveKey('hash');
  const encryptionKey = deriveKey('encryption');

  return {
    hashText(text) {
      return createHmac('sha256', hashKey).update(text).digest('base64url');
    },

    encryptText(text) {
      const iv = randomBytes(IV_LENGTH);
      const cipher = createCipheriv(ALGORITHM, encryptionKey, iv);
      const data = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
      return Buffer.concat([iv, cipher.getAuthTag(), data]);
    },

    decryptText(ciphertext) {
      const dataOffset = IV_LENGTH + TAG_LENGTH;
      const decipher = createDecipheriv(
        ALGORITHM,
        encryptionKey,
        ciphertext.subarray(0, IV_LENGTH),
      );
      decipher.setAuthTag(ciphertext.subarray(IV_LENGTH, dataOffset));
      const data = decipher.update(ciphertext.subarray(dataOffset));
      return Buffer.concat([data, decipher.final()]).toString('utf8');
    },
  };
}
