import { AdminZonesScreen } from '../../screens/locate/AdminZonesScreen';
import { LocateLookupsScreen } from '../../screens/locate/LocateLookupsScreen';
import { LocateResultScreen } from '../../screens/locate/LocateResultScreen';
import { LocateScreen } from '../../screens/locate/LocateScreen';
import { ZoneFormScreen } from '../../screens/locate/ZoneFormScreen';

export const locateScreens = {
  Locate: LocateScreen,
  LocateResult: LocateResultScreen,
  LocateLookups: LocateLookupsScreen,
  AdminZones: AdminZonesScreen,
  ZoneForm: ZoneFormScreen,
};
