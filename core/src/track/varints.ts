// A global in Node and in Hermes, but not in the ECMAScript library that `core` is checked against.
declare const atob: (data: string) => string;

const BASE64_PATTERN = /^[A-Za-z0-9+/]+={0,2}$/;
const CONTINUATION_BIT = 0x80;

/** The length of the largest safe integer as a varint. */
export const MAX_VARINT_BYTES = 8;
const MAX_BYTE_WEIGHT = CONTINUATION_BIT ** (MAX_VARINT_BYTES - 1);

/**
 * The unsigned varints in base64 `data`. A long trip has 600,000, and Hermes has no JIT to inline
 * the calls that base64-js and pbf make for each, so this is one loop over the native decoder's result.
 */
export function decodeVarints(data: string): number[] {
  if (data.length % 4 !== 0 || !BASE64_PATTERN.test(data)) throw new Error('data is not base64');
  const bytes = atob(data);
  const varints: number[] = [];
  let value = 0;
  let weight = 1;
  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes.charCodeAt(index);
    if (byte < CONTINUATION_BIT) {
      varints.push(value + byte * weight);
      value = 0;
      weight = 1;
    } else {
      value += (byte - CONTINUATION_BIT) * weight;
      weight *= CONTINUATION_BIT;
      if (weight > MAX_BYTE_WEIGHT) throw new Error(`a varint exceeds ${MAX_VARINT_BYTES} bytes`);
    }
  }
  if (weight > 1) throw new Error('data ends inside a varint');
  return varints;
}
