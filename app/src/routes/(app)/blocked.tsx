export { BlockedScreen as default } from '../../features/blocks/blocked-screen';
