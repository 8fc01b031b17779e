export { AddCostScreen as default } from '../../../../../features/costs/add-cost-screen';
