import { Type, type Static, type TSchema } from 'typebox';

/** An HTTP endpoint, declared once for the server's validation and the app's typed client. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A path with `:name` placeholders for `params`. */
  url: string;
  summary: string;
  /** Routes require an access token unless this is set. */
  isPublic?: true;
  params?: TSchema;
  query?: TSchema;
  body?: TSchema;
  response: TSchema;
}

export type RouteInput<R extends Route> = {
  [Part in Extract<keyof R, 'params' | 'query' | 'body'>]: R[Part] extends TSchema
    ? Static<R[Part]>
    : never;
};

export type RouteResponse<R extends Route> = Static<R['response']>;

/** The body of every error response. `message` and the values of `fields` are shown to users. */
export const ErrorBody = Type.Object({
  statusCode: Type.Integer(),
  code: Type.String(),
  message: Type.String(),
  fields: Type.Optional(Type.Record(Type.String(), Type.String())),
});
export type ErrorBody = Static<typeof ErrorBody>;
