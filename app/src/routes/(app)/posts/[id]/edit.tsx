export { EditPostScreen as default } from '../../../../features/feed/post-screens';
