import { formatCount } from '@boat-logging/core/format/count';
import { getProfileName } from '@boat-logging/core/profiles/profile';
import type { ServerServices } from '../../services';
import { selectGroupRecipients } from '../groups/queries';
import { enqueuePush } from '../push/enqueue-push';
import { getPost } from './queries';

/** Notifies the other members of the post's group. A post to followers notifies nobody. */
export async function pushGroupPost(
  services: ServerServices,
  authorId: string,
  postId: string,
): Promise<void> {
  const { author, group, body, photos } = await getPost(services.database, authorId, postId);
  if (!group) return;
  const members = await selectGroupRecipients(services.database, group.id, authorId).execute();
  await enqueuePush(services, {
    userIds: members.map((member) => member.userId),
    senderId: authorId,
    contentId: postId,
    title: `${getProfileName(author)} posted in ${group.name}`,
    body: body || formatCount(photos.length, 'photo'),
    path: `/posts/${postId}`,
  });
}
