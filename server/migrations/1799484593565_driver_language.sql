-- Up Migration

-- The language of the driver's pushes, mail and SMS.
alter table drivers add column language text not null default 'en';
