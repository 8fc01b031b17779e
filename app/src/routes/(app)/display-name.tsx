export { DisplayNameScreen as default } from '../../features/settings/display-name-screen';
