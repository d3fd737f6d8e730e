import { randomUUID } from 'node:crypto';

const DEFAULT_VALUES = [undefined, null, [], 0, false, '', randomUUID(), new Date().toISOString()];

/**
 * Returns the part of `value` that the zod `schema` declares. Whatever is missing, at any depth,
 * becomes the first of DEFAULT_VALUES, or of an enum's options, that its schema accepts.
 */
export function fillDefaults(schema, value) {
  if (schema.type === 'object') {
    const fillField = ([key, fieldSchema]) => [key, fillDefaults(fieldSchema, value?.[key])];
    return Object.fromEntries(Object.entries(schema.shape).map(fillField));
  }
  if (value === undefined || value === null) {
    const candidates = [...DEFAULT_VALUES, ...(schema.options ?? [])];
    return schema.parse(candidates.find((candidate) => schema.safeParse(candidate).success));
  }
  if (schema.type === 'array') return value.map((item) => fillDefaults(schema.element, item));
  return schema.unwrap ? fillDefaults(schema.unwrap(), value) : value;
}
