-- Up Migration

-- The texts that the server writes are rendered from these in the reader's language.
-- `title`, `body`, `note` and `answer` hold the English, which is all that older rows have.
alter table notifications add column template text, add column template_values jsonb;

-- `note_values` is null for a note that a person typed, and so is `answer_template` for an answer.
alter table trip_flags add column note_values jsonb, add column answer_template text;
