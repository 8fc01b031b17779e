import { Type } from 'typebox';
import { Bytes, EmptyObject, IdParams, StrictObject, StringEnum } from '../api/primitives';
import type { Route } from '../api/route';
import { PHOTO_SIZES } from './photo';

export const photoRoutes = {
  uploadPhoto: {
    method: 'PUT',
    url: '/photos/:id',
    summary: 'Upload an image, before or after the record that refers to it. Idempotent',
    params: IdParams,
    body: Bytes,
    response: EmptyObject,
  },
  getPhoto: {
    method: 'GET',
    url: '/photos/:id',
    summary: 'Get a photo as a JPEG without metadata',
    params: IdParams,
    query: StrictObject({ size: Type.Optional(StringEnum(PHOTO_SIZES)) }),
    response: Bytes,
  },
} as const satisfies Record<string, Route>;
