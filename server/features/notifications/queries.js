import sql from 'sql-template-tag';
import { filterIfDefined, queryPage } from '../../infrastructure/database/pagination.js';

const MAX_UNREAD_COUNT = 100;

/** Returns the row's `id`, with the driver's `pushToken`, `alertSettings` and `language`. */
export function insertNotification(db, notification) {
  const { id, driverId, kind, topic, template, values, title, body, refId, read, createdAt } =
    notification;
  return db.queryRow(sql`
    with inserted as (
      insert into notifications (id, driver_id, kind, topic, template, template_values,
                                 title, body, ref_id, read, created_at)
      values (coalesce(${id}, gen_random_uuid()), ${driverId}, ${kind}, ${topic}, ${template}, ${values},
              ${title}, ${body}, ${refId}, ${read}, ${createdAt})
      returning id, driver_id)
    select inserted.id, push_token, alert_settings, language
    from inserted join drivers on drivers.id = inserted.driver_id`);
}

export function findNotification(db, notificationId) {
  return db.queryRow(sql`select * from notifications where id = ${notificationId}`);
}

/** `group` is 'offers', 'updates' for everything else, or undefined for both. */
export function listNotifications(db, driverId, { group, ...page }) {
  const isInGroup = group === 'offers' ? sql`kind = 'offer'` : sql`kind <> 'offer'`;
  const statement = sql`
    select *, (select response from ride_offers where ride_offers.id = ref_id) as offer_response
    from notifications where driver_id = ${driverId} ${filterIfDefined(group, isInGroup)}`;
  return queryPage(db, statement, {
    ...page,
    listName: 'notifications',
    timeColumn: sql`created_at`,
  });
}

export async function countUnreadNotifications(db, driverId) {
  const { count } = await db.queryRow(sql`
    select count(*) from (
      select from notifications where driver_id = ${driverId} and not read limit ${MAX_UNREAD_COUNT}
    ) as unread`);
  return count;
}

/** Marks the notifications in `ids` as read, or all of them if `ids` is undefined. */
export async function markNotificationsRead(db, driverId, ids) {
  await db.execute(sql`
    update notifications set read = true
    where driver_id = ${driverId} and not read ${filterIfDefined(ids, sql`id = any(${ids})`)}`);
}
