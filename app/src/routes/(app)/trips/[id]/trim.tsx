export { TrimTripScreen as default } from '../../../../features/trip-edits/trim-trip-screen';
