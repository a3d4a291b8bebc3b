import { LONGEST_ID } from '../../rules/machines/names.js';

// The pieces that routes' JSON schemas are built from.

export const string = { type: 'string' };
export const boolean = { type: 'boolean' };
export const integer = { type: 'integer' };
export const time = { type: 'string', format: 'date-time' };
export const line = (maxLength) => ({ type: 'string', format: 'line', maxLength });
/** Text that may run over several lines. */
export const prose = (maxLength) => ({ type: 'string', format: 'prose', maxLength });
export const machineId = { ...line(LONGEST_ID), minLength: 1 };
export const oneOf = (values) => ({ type: 'string', enum: values });
export const orNull = (schema) => ({ ...schema, nullable: true });
export const listOf = (items, maxItems) => ({
  type: 'array',
  items,
  ...(maxItems && { maxItems }),
});

/** What a client sends. Unknown fields are dropped. */
export const input = (properties, required = []) => ({
  type: 'object',
  properties,
  required,
  additionalProperties: false,
});

/** What the server sends: every field, always. */
export const record = (properties) => ({
  type: 'object',
  properties,
  required: Object.keys(properties),
});

export const noContent = { type: 'null', description: 'Done' };

/** A route's replies, with the one shape that every error has. */
export const replies = (byStatus) => ({
  ...byStatus,
  default: { description: 'An error', ...record({ code: string, message: string }) },
});
