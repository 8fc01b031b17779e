export { CodeSignInScreen as default } from '../features/accounts/code-sign-in-screen';
