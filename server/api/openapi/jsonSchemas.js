import * as z from 'zod';
import { NAMED_SCHEMAS } from './components.js';

/** Removes the keywords that only restate a `format` or a `type`, and restores defaults. */
function simplifyJsonSchema({ zodSchema, jsonSchema }) {
  if (jsonSchema.format) {
    delete jsonSchema.pattern;
    delete jsonSchema.allOf;
  }
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
  // zod omits the default of a schema that transforms its input.
  if (zodSchema instanceof z.ZodDefault) jsonSchema.default = zodSchema.parse(undefined);
}

/** Converts schemas by name. Where one of them contains another, the result has a reference. */
function convertSchemas(schemasByName) {
  const registry = z.registry();
  for (const [id, schema] of Object.entries(schemasByName)) registry.add(schema, { id });
  const { schemas } = z.toJSONSchema(registry, {
    // The input form also suits responses: it lets clients accept properties that are added later.
    io: 'input',
    uri: (id) => `#/components/schemas/${id}`,
    override: simplifyJsonSchema,
  });
  return Object.fromEntries(
    Object.entries(schemas).map(([id, { $schema, $id, ...jsonSchema }]) => [id, jsonSchema]),
  );
}

export function convertNamedSchemas() {
  return convertSchemas(NAMED_SCHEMAS);
}

export function toJsonSchema(schema) {
  // The wrapper makes `schema` a reference if it is itself a named one.
  return convertSchemas({ ...NAMED_SCHEMAS, wrapper: z.array(schema) }).wrapper.items;
}
