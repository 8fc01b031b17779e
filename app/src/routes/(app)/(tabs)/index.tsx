export { TrackScreen as default } from '../../../features/track/track-screen';
export { ErrorScreen as ErrorBoundary } from '../../../shell/error-screen';
