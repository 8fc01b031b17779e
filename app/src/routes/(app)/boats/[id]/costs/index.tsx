export { CostsScreen as default } from '../../../../../features/costs/costs-screen';
