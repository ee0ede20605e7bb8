import { AdminTerminalsScreen } from '../../screens/admin/AdminTerminalsScreen';
import { EditTerminalScreen } from '../../screens/admin/EditTerminalScreen';
import { RegisterTerminalScreen } from '../../screens/admin/RegisterTerminalScreen';
import { TerminalDetailScreen } from '../../screens/admin/TerminalDetailScreen';
import { CheckInScreen } from '../../screens/terminal/CheckInScreen';
import { TerminalPairingScreen } from '../../screens/terminal/TerminalPairingScreen';

export const terminalScreens = {
  CheckIn: CheckInScreen,
  AdminTerminals: AdminTerminalsScreen,
  TerminalDetail: TerminalDetailScreen,
  RegisterTerminal: RegisterTerminalScreen,
  EditTerminal: EditTerminalScreen,
};

export const signedOutTerminalScreens = {
  // Without a link, so that the navigator starts at sign-in when terminal mode ends.
  TerminalPairing: { screen: TerminalPairingScreen, linking: null },
};
