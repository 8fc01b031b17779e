export { LogbookScreen as default } from '../../../features/trips/logbook-screen';
