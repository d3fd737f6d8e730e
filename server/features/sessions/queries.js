import sql from 'sql-template-tag';

export function findDriverByTokenHash(db, tokenHash) {
  return db.queryJsonRow(sql`
    select to_json(driver) from (
      select drivers.*, sessions.id as session_id
      from sessions join drivers on drivers.id = sessions.driver_id
      where token_hash = ${tokenHash}
    ) as driver`);
}

export function insertSession(db, { driverId, tokenHash, createdAt }) {
  return db.execute(sql`
    insert into sessions (driver_id, token_hash, created_at)
    values (${driverId}, ${tokenHash}, ${createdAt})`);
}

export function deleteSession(db, driverId) {
  return db.queryRow(sql`
    with cleared as (update drivers set push_token = null where id = ${driverId})
    delete from sessions where driver_id = ${driverId} returning id, token_hash`);
}

export function insertEndedSession(db, { tokenHash, reason, endedAt }) {
  return db.execute(sql`
    insert into ended_sessions (token_hash, reason, ended_at)
    values (${tokenHash}, ${reason}, ${endedAt})`);
}

export function findEndedSession(db, tokenHash) {
  return db.queryRow(sql`select reason from ended_sessions where token_hash = ${tokenHash}`);
}

export async function listSessionIds(db, driverIds) {
  const rows = await db.queryRows(sql`select id from sessions where driver_id = any(${driverIds})`);
  return rows.map((row) => row.id);
}
