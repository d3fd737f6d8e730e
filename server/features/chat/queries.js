import sql from 'sql-template-tag';

export function findMessage(db, tripId, messageId) {
  return db.queryRow(sql`select * from messages where trip_id = ${tripId} and id = ${messageId}`);
}

export function listMessages(db, tripId) {
  return db.queryRows(sql`select * from messages where trip_id = ${tripId} order by sequence`);
}

export async function countMessages(db, tripId) {
  const { count } = await db.queryRow(sql`select count(*) from messages where trip_id = ${tripId}`);
  return count;
}

export function insertMessage(db, { id, tripId, sender, body, sentAt }) {
  return db.queryRow(sql`
    insert into messages (id, trip_id, sender, body, sent_at)
    values (${id}, ${tripId}, ${sender}, ${body}, ${sentAt}) returning *`);
}
