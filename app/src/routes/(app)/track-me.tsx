export { TrackMeScreen as default } from '../../features/sharing/track-me-screen';
