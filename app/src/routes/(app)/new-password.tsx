export { NewPasswordScreen as default } from '../../features/accounts/new-password-screen';
