export { FindBoatScreen as default } from '../../features/nearby/find-boat-screen';
