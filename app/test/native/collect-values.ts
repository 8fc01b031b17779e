/** Subscribes to `observable`, appending every emission to the returned `values`. */
export function collectValues(observable) {
  const values = [];
  const subscription = observable.subscribe((value) => values.push(value));
  return { values, subscription };
}
