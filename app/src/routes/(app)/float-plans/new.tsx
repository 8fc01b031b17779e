export { NewFloatPlanScreen as default } from '../../../features/float-plans/new-float-plan-screen';
