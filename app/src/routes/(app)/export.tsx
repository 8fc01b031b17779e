export { ExportScreen as default } from '../../features/account-export/export-screen';
