export { BoatsScreen as default } from '../../../features/boats/boats-screen';
export { ErrorScreen as ErrorBoundary } from '../../../shell/error-screen';
