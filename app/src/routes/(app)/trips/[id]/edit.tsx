export { EditTripScreen as default } from '../../../../features/trips/edit-trip-screen';
