-- Up Migration

alter table one_time_codes drop constraint one_time_codes_purpose_check,
  add check (purpose in ('sign_in', 'known_device_sign_in', 'confirm_contact'));
