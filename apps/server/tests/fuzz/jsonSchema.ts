import { z } from 'zod';

/** The result has no `$ref`: each is replaced by its definition. */
export function convertToJsonSchema(schema: z.ZodType = z.object({})) {
  const { $defs, ...root } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const inlineReference = (_key, value) =>
    value?.$ref ? $defs[value.$ref.replace('#/$defs/', '')] : value;
  return JSON.parse(JSON.stringify(root, inlineReference));
}

/** Reduces a union, such as a nullable value, to its first member. */
export function resolveSchema(schema = {}) {
  const members = schema.anyOf ?? schema.oneOf;
  return members ? resolveSchema(members[0]) : schema;
}

/** Builds a value with every field of `unresolvedSchema`, from `fieldValues` where it has the name. */
export function buildSample(unresolvedSchema, fieldValues, name = '') {
  const schema = resolveSchema(unresolvedSchema);
  if (schema.enum || schema.const) return schema.const ?? schema.enum[0];
  if (name in fieldValues) return fieldValues[name];

  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties)
          .filter(([key]) => key !== 'cursor')
          .map(([key, property]) => [key, buildSample(property, fieldValues, key)]),
      );
    case 'array':
      return [buildSample(schema.items, fieldValues, name)];
    case 'boolean':
      return true;
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    default:
      return /Urls?$/.test(name)
        ? fieldValues.imageUrl
        : 'A sample text of some length'.slice(0, schema.maxLength);
  }
}
