/**
 * What is known of a chat. One that is opened from a boat has no `threadId`, and one that is opened
 * from a notification has no `peerId`, until the server has responded.
 */
export type ChatAddress =
  { threadId: string; peerId?: string } | { threadId?: undefined; peerId: string };
