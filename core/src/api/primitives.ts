import { Type, type TObject, type TProperties, type TSchema } from 'typebox';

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

const STRICT = { additionalProperties: false };

export function StrictObject<Properties extends TProperties>(properties: Properties) {
  return Type.Object(properties, STRICT);
}

export function StrictPartial<Schema extends TObject>(schema: Schema) {
  return Type.Partial(schema, STRICT);
}

export function WithoutId<Schema extends TObject>(schema: Schema) {
  return Type.Omit(schema, ['id'], STRICT);
}

export const EmptyObject = StrictObject({});
export const IdParams = StrictObject({ id: Uuid });
