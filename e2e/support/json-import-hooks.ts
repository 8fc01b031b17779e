/** Lets Node import JSON without a `type` attribute, as Metro, tsx and esbuild do. */
export function load(url, context, nextLoad) {
  const isJson = url.endsWith('.json');
  return nextLoad(url, isJson ? { ...context, importAttributes: { type: 'json' } } : context);
}
