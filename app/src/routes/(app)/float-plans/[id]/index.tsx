export { FloatPlanScreen as default } from '../../../../features/float-plans/float-plan-screen';
