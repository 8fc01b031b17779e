export { SharesScreen as default } from '../../../../features/costs/shares-screen';
