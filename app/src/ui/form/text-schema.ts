import { string } from 'yup';

/** A trimmed text field that may be empty. `label` names the field in its error message. */
export function createTextSchema(label: string, maxLength: number) {
  return string()
    .trim()
    .defined()
    .max(maxLength, `${label} can have at most ${maxLength} characters`);
}
