import { PasswordChangeScreen } from '../../screens/me/PasswordChangeScreen';
import { SecurityScreen } from '../../screens/me/SecurityScreen';

export const meScreens = { Security: SecurityScreen, PasswordChange: PasswordChangeScreen };
