import { Ajv, type DefinedError, type Options, type SchemaObject } from 'ajv';
import { isValidEmail } from '@boat-logging/core/accounts/credentials';
import { isStorableText } from '@boat-logging/core/api/storable-text';
import { isValidTimeZone } from '@boat-logging/core/time/time-zone';
import type { RequestError } from './request-error';
import { createValidationError } from './validation-messages';

/** Returns the error for the first invalid field, or null if `value` is valid. */
type Validator = (value: unknown) => RequestError | null;

interface SchemaNode {
  type?: unknown;
  anyOf?: { properties?: { kind?: object } }[];
}

const AJV_OPTIONS: Options = {
  discriminator: true,
  formats: {
    'email-address': isValidEmail,
    'time-zone': isValidTimeZone,
    'non-blank': /\S/,
  },
  keywords: [
    {
      keyword: 'storable',
      type: 'string',
      schema: false,
      errors: false,
      validate: (text: string) => isStorableText(text),
      error: { message: "has a character that can't be saved" },
    },
  ],
};

const jsonAjv = new Ajv(AJV_OPTIONS);
const urlAjv = new Ajv({ ...AJV_OPTIONS, coerceTypes: true });

function prepareNode(node: SchemaNode | null): object | null {
  // Added to every string, so that no declaration can omit the check.
  if (node?.type === 'string') return { ...node, storable: true };
  // Without a discriminator, Ajv reports the first member's error whatever the value's `kind`.
  if (node?.anyOf?.every((member) => member.properties?.kind)) {
    return { type: 'object', discriminator: { propertyName: 'kind' }, oneOf: node.anyOf };
  }
  return node;
}

function prepareSchema(schema: object): SchemaObject {
  return JSON.parse(JSON.stringify(schema), (_key, node: SchemaNode | null) =>
    prepareNode(node),
  ) as SchemaObject;
}

function compileValidator(ajv: Ajv, schema: object): Validator {
  const validate = ajv.compile(prepareSchema(schema));
  return (value) =>
    validate(value) ? null : createValidationError(validate.errors?.[0] as DefinedError);
}

/** Never coerces: `null` or `"5"` for a number is an error. */
export function compileJsonValidator(schema: object): Validator {
  return compileValidator(jsonAjv, schema);
}

/** Path and query parameters arrive as strings, and are coerced in place to their declared types. */
export function compileUrlValidator(schema: object): Validator {
  return compileValidator(urlAjv, schema);
}
