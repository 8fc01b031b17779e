import { Type, type Static } from 'typebox';
import { StrictObject, Uuid } from '../api/primitives';

export const PHOTO_MAX_EDGE_PX = 2048;
export const THUMBNAIL_MAX_EDGE_PX = 480;
export const PHOTO_MAX_BYTES = 10 * 1024 * 1024;

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

const EdgePx = Type.Integer({ minimum: 1, maximum: 100_000 });

/** The dimensions give the aspect ratio before the bytes have loaded. */
export const PhotoReference = StrictObject({ id: Uuid, width: EdgePx, height: EdgePx });
export type PhotoReference = Static<typeof PhotoReference>;
