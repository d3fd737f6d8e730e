import sql from 'sql-template-tag';

export function listDriversByContacts(db, contacts) {
  return db.queryRows(sql`
    select * from drivers where phone = any(${contacts}) or email = any(${contacts})`);
}

export function updatePasswordHash(db, driverId, passwordHash) {
  return db.execute(sql`update drivers set password_hash = ${passwordHash} where id = ${driverId}`);
}

export function markContactConfirmed(db, driverId, channel) {
  return db.queryRow(sql`
    update drivers set
      is_phone_confirmed = is_phone_confirmed or ${channel === 'phone'},
      is_email_confirmed = is_email_confirmed or ${channel === 'email'}
    where id = ${driverId} returning *`);
}

export function upsertCode(db, { driverId, purpose, channel, codeHash, expiresAt }) {
  return db.execute(sql`
    insert into one_time_codes (driver_id, purpose, channel, code_hash, expires_at)
    values (${driverId}, ${purpose}, ${channel}, ${codeHash}, ${expiresAt})
    on conflict (driver_id, purpose, channel) do update
      set code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`);
}

/** Atomically uses up one attempt. Returns false if there is no live code with attempts left. */
export async function claimCodeAttempt(db, { driverId, purpose, channel, maxAttempts, now }) {
  const rowCount = await db.execute(sql`
    update one_time_codes set attempt_count = attempt_count + 1
    where driver_id = ${driverId} and purpose = ${purpose} and channel = ${channel}
      and attempt_count < ${maxAttempts} and expires_at > ${now}`);
  return rowCount > 0;
}

export async function deleteMatchingCode(db, driverId, codeHash) {
  const rowCount = await db.execute(sql`
    delete from one_time_codes where driver_id = ${driverId} and code_hash = ${codeHash}`);
  return rowCount > 0;
}
