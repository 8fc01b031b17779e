export { SettingsScreen as default } from '../../../features/settings/settings-screen';
export { ErrorScreen as ErrorBoundary } from '../../../shell/error-screen';
