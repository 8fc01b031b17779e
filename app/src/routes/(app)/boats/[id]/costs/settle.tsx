export { SettleUpScreen as default } from '../../../../../features/costs/settle-up-screen';
