export { ShareTripScreen as default } from '../../../../features/sharing/share-trip-screen';
