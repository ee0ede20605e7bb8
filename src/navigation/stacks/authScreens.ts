import { ActivationScreen } from '../../screens/auth/ActivationScreen';
import { ForgotPasswordScreen } from '../../screens/auth/ForgotPasswordScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';

export const authScreens = {
  SignIn: SignInScreen,
  Activation: ActivationScreen,
  ForgotPassword: ForgotPasswordScreen,
};
