import { Refusal } from '@flagfall/rules/refusals.js';
import * as z from 'zod';

const MAX_REPORTED_FIELDS = 20;
const MESSAGES_BY_PART = {
  query: 'This call has no such query parameter.',
  body: 'This call has no such field.',
};

function listAlternatives(jsonSchema) {
  return (jsonSchema.anyOf ?? jsonSchema.oneOf)?.flatMap(listAlternatives) ?? [jsonSchema];
}

function findChildSchema(jsonSchema, key) {
  const { type, prefixItems, items = {}, properties = {}, additionalProperties } = jsonSchema;
  if (type === 'array') return prefixItems?.[key] ?? items;
  return Object.hasOwn(properties, key) ? properties[key] : additionalProperties;
}

/** Lists the dotted paths in `value` that none of `jsonSchemas` declares. */
function listUnknownPaths(jsonSchemas, value) {
  if (typeof value !== 'object' || value === null) return [];
  const valueType = Array.isArray(value) ? 'array' : 'object';
  const candidates = jsonSchemas.flatMap(listAlternatives).filter(({ type }) => type === valueType);
  // A value of the wrong type is reported by the schema's own validation.
  if (candidates.length === 0) return [];
  return Object.entries(value).flatMap(([key, child]) => {
    const childSchemas = candidates.map((schema) => findChildSchema(schema, key)).filter(Boolean);
    if (childSchemas.length === 0) return [key];
    return listUnknownPaths(childSchemas, child).map((path) => `${key}.${path}`);
  });
}

/**
 * Returns middleware that refuses, by name and at any depth, each query parameter and body field
 * that `route` does not declare. zod would strip them, so a misspelt option would be ignored.
 */
export function createUnknownFieldCheck(route) {
  const parts = Object.entries(MESSAGES_BY_PART).map(([part, message]) => {
    const options = { io: 'input', unrepresentable: 'any' };
    return { part, message, jsonSchema: z.toJSONSchema(route[part] ?? z.object({}), options) };
  });
  return (request, response, next) => {
    const fields = parts.flatMap(({ part, message, jsonSchema }) =>
      listUnknownPaths([jsonSchema], request[part]).map((path) => [path, message]),
    );
    if (fields.length === 0) return next();
    const reportedFields = Object.fromEntries(fields.slice(0, MAX_REPORTED_FIELDS));
    throw new Refusal('invalid_input', { fields: reportedFields });
  };
}
