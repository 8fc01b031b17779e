export { SplitTripScreen as default } from '../../../../features/trip-edits/split-trip-screen';
