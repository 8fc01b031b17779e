export { LogbookScreen as default } from '../../../features/trips/logbook-screen';
export { ErrorScreen as ErrorBoundary } from '../../../shell/error-screen';
