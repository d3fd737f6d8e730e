-- Up Migration

-- Why a token stopped working, for a phone that missed the answer. It names no driver.
create table ended_sessions (
  token_hash bytea primary key,
  reason text not null check (reason in ('sign_out', 'deletion')),
  ended_at timestamptz not null
);
