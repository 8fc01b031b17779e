import { mapValues, omit } from 'es-toolkit/object';
import { Type, type TObject, type TOptional, type TProperties, type TSchema } from 'typebox';

const MAX_TIMESTAMP = Date.UTC(2200, 0, 1);

export const Uuid = Type.String({ pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' });
export const Timestamp = Type.Integer({
  minimum: 0,
  maximum: MAX_TIMESTAMP,
  description: 'Milliseconds since the Unix epoch',
});
export const Latitude = Type.Number({ minimum: -90, maximum: 90 });
export const Longitude = Type.Number({ minimum: -180, maximum: 180 });
export const TimeZone = Type.String({ format: 'time-zone', maxLength: 64 });

export function Nullable<Schema extends TSchema>(schema: Schema) {
  return Type.Union([schema, Type.Null()]);
}

export function StringEnum<const Values extends readonly string[]>(values: Values) {
  return Type.Unsafe<Values[number]>({ type: 'string', enum: values });
}

export function StrictObject<Properties extends TProperties>(properties: Properties) {
  return Type.Object(properties, { additionalProperties: false });
}

// Type.Partial and Type.Omit drop `additionalProperties`. They also shadow the global `Object`,
// which the React Native Babel preset's output calls, so they throw on a phone.
export function StrictPartial<Properties extends TProperties>({ properties }: TObject<Properties>) {
  const optionalProperties = mapValues(properties, (schema): TSchema => Type.Optional(schema));
  return StrictObject(
    optionalProperties as { [Key in keyof Properties]: TOptional<Properties[Key]> },
  );
}

export function WithoutId<Properties extends TProperties>({ properties }: TObject<Properties>) {
  return StrictObject(omit(properties, ['id']));
}

export const EmptyObject = StrictObject({});
export const IdParams = StrictObject({ id: Uuid });

/** A route's body or response that is raw bytes instead of JSON. It is compared by identity. */
export const Bytes = Type.Unsafe<Uint8Array<ArrayBuffer>>({ type: 'string', format: 'binary' });
