export { AddBoatScreen as default } from '../../../features/boats/add-boat-screen';
