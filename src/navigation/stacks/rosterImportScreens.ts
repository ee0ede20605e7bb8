import { RosterImportDetailScreen } from '../../screens/admin/RosterImportDetailScreen';
import { RosterImportScreen } from '../../screens/admin/RosterImportScreen';

export const rosterImportScreens = {
  RosterImport: RosterImportScreen,
  RosterImportDetail: RosterImportDetailScreen,
};
