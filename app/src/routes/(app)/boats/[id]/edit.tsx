export { EditBoatScreen as default } from '../../../../features/boats/edit-boat-screen';
