export { ImportScreen as default } from '../../features/gpx/import-screen';
