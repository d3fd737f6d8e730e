import sql from 'sql-template-tag';

/** Throws if DATA_KEY has changed: new payout accounts would be stored under a second key. */
export async function verifyDataKey({ db, cipher }) {
  const method = await db.queryRow(sql`select encrypted_account_ref from payout_methods limit 1`);
  if (!method) return;
  try {
    cipher.decryptText(method.encryptedAccountRef);
  } catch (cause) {
    throw new Error('DATA_KEY is not the key that encrypted the payout accounts in this database', {
      cause,
    });
  }
}
