export { BoatsScreen as default } from '../../../features/boats/boats-screen';
