import type { DefinedError } from 'ajv';
import { capitalize } from 'es-toolkit/string';
import { createFieldError, type RequestError } from './request-error';

/** The name of an unknown field is client input, and is echoed in the error. */
const FIELD_PATH_MAX_LENGTH = 100;
const UNIT_SUFFIX = /(M|Nm|Kn|Ms|Deg)$/;

const TYPE_PROBLEMS: Record<string, string> = {
  string: 'must be text',
  number: 'must be a number',
  integer: 'must be a whole number',
  boolean: 'must be true or false',
  array: 'must be a list',
  object: 'must be an object',
};

const FORMAT_PROBLEMS: Record<string, string> = {
  'email-address': 'must be an address such as name@example.com',
  'time-zone': 'must be a time zone such as Europe/London',
  'non-blank': "can't be blank",
};

function describeProblem(error: DefinedError): string | undefined {
  const { keyword, params } = error;
  if (keyword === 'required') return 'is required';
  if (keyword === 'additionalProperties') return 'is not a known field';
  if (keyword === 'discriminator') return 'is not a known kind';
  if (keyword === 'type') return TYPE_PROBLEMS[params.type];
  if (keyword === 'format') return FORMAT_PROBLEMS[params.format];
  if (keyword === 'pattern') return 'is not in the right format';
  if (keyword === 'enum') return `must be one of ${params.allowedValues.join(', ')}`;
  if (keyword === 'minimum') return `must be at least ${params.limit}`;
  if (keyword === 'maximum') return `must be at most ${params.limit}`;
  if (keyword === 'minLength' && params.limit === 1) return 'is required';
  if (keyword === 'minLength') return `must be at least ${params.limit} characters`;
  if (keyword === 'maxLength') return `must be at most ${params.limit} characters`;
  if (keyword === 'minItems') return `must have ${params.limit} or more items`;
  if (keyword === 'maxItems') return `must have at most ${params.limit} items`;
  return error.message;
}

function getFieldPath({ instancePath, keyword, params }: DefinedError): string {
  const segments = instancePath.split('/').slice(1);
  if (keyword === 'required') segments.push(params.missingProperty);
  if (keyword === 'additionalProperties') segments.push(params.additionalProperty);
  if (keyword === 'discriminator') segments.push(params.tag);
  return segments.join('.').slice(0, FIELD_PATH_MAX_LENGTH) || 'body';
}

/** "homePort.name" becomes "Home port name", and "lengthM" becomes "Length". */
function getFieldLabel(fieldPath: string): string {
  const words = fieldPath.replace(UNIT_SUFFIX, '').split(/\.|(?=[A-Z])/);
  return capitalize(words.join(' '));
}

export function createValidationError(error: DefinedError): RequestError {
  const fieldPath = getFieldPath(error);
  const problem = describeProblem(error) ?? 'is not valid';
  return createFieldError(fieldPath, `${getFieldLabel(fieldPath)} ${problem}`);
}
