-- Up Migration

-- Offers are most of the inbox, and the list of updates leaves them out.
create index notifications_updates_by_driver on notifications (driver_id, created_at, id)
  where kind <> 'offer';
