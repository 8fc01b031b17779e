import type { TSchema } from 'typebox';
import { Bytes } from '../api/primitives';
import type { Route } from '../api/route';

export const ARCHIVE_FILE = { name: 'boat-logging-export.zip', mimeType: 'application/zip' };

/** Has no static type, because neither the server nor the phone holds the bytes in memory. */
const ByteStream: TSchema = Bytes;

export const accountExportRoutes = {
  exportAccount: {
    method: 'GET',
    url: '/account/export',
    summary: "Download the user's data as a ZIP archive",
    response: ByteStream,
  },
} as const satisfies Record<string, Route>;
