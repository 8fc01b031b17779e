export { BoatDetailScreen as default } from '../../../../features/boats/boat-detail-screen';
