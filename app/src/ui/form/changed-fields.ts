import { isEqual } from 'es-toolkit/predicate';
import { pickBy } from 'es-toolkit/object';

/** Saving only these keeps an edit made on another phone while the form was open. */
export function getChangedFields<Values extends object>(
  initialValues: NoInfer<Values>,
  values: Values,
): Partial<Values> {
  return pickBy(values, (value, key) => !isEqual(value, initialValues[key as keyof Values]));
}
