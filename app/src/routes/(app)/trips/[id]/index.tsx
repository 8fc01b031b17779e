export { TripDetailScreen as default } from '../../../../features/trips/trip-detail-screen';
