export { MergeTripScreen as default } from '../../../../features/trip-edits/merge-trip-screen';
