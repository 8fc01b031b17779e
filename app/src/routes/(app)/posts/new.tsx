export { NewPostScreen as default } from '../../../features/feed/post-screens';
