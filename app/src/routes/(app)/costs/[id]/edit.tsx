export { EditCostScreen as default } from '../../../../features/costs/edit-cost-screen';
