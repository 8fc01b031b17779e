export { CommunityScreen as default } from '../../../features/community/community-screen';
export { ErrorScreen as ErrorBoundary } from '../../../shell/error-screen';
