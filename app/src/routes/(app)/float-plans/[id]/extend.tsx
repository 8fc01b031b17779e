export { ExtendFloatPlanScreen as default } from '../../../../features/float-plans/extend-float-plan-screen';
