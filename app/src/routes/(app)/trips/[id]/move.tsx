export { MoveTripScreen as default } from '../../../../features/trip-edits/move-trip-screen';
