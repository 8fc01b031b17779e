import { isStorableText } from '@boat-logging/core/api/storable-text';
import { string } from 'yup';

/** A trimmed text field that may be empty. `label` names the field in its error messages. */
export function createTextSchema(label: string, maxLength: number) {
  return string()
    .trim()
    .defined()
    .max(maxLength, `${label} can have at most ${maxLength} characters`)
    .test('storable', `${label} has a character that can't be saved`, isStorableText);
}
