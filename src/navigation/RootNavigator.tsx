import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, type PropsWithChildren, type ReactElement } from 'react';
import { BiometricLockGate } from '../components/auth/BiometricLockGate';
import { NotificationDelivery } from '../components/safety/NotificationDelivery';
import { AccountContext } from '../services/account';
import { useAppSelector } from '../store';
import { useTheme } from '../theme';
import { navigationRef } from './navigationRef';
import { SessionEffects } from './SessionEffects';
import { authScreens } from './stacks/authScreens';
import { adminScreens } from './stacks/adminScreens';
import { bookingScreens } from './stacks/bookingScreens';
import { cardScreens } from './stacks/cardScreens';
import { dormScreens } from './stacks/dormScreens';
import { healthScreens } from './stacks/healthScreens';
import { locateScreens } from './stacks/locateScreens';
import { meScreens } from './stacks/meScreens';
import { messageScreens } from './stacks/messageScreens';
import { oaScreens } from './stacks/oaScreens';
import { rosterImportScreens } from './stacks/rosterImportScreens';
import { safetyScreens } from './stacks/safetyScreens';
import { terminalScreens, signedOutTerminalScreens } from './stacks/terminalScreens';
import { MainTabs } from './tabs/MainTabs';

const useIsSignedIn = (): boolean => useContext(AccountContext) !== null;
const useIsSignedOut = (): boolean => !useIsSignedIn();

function RootLayout({ children }: PropsWithChildren): ReactElement {
  const isSignedIn = useIsSignedIn();
  // The key drops any sheet that is still closing when the session ends.
  return (
    <BottomSheetModalProvider key={String(isSignedIn)}>
      {children}
      {isSignedIn && <SessionEffects />}
    </BottomSheetModalProvider>
  );
}

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }): ReactElement => <RootLayout>{children}</RootLayout>,
  groups: {
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Tabs: MainTabs,
        ...bookingScreens,
        ...terminalScreens,
        ...safetyScreens,
        ...healthScreens,
        ...messageScreens,
        ...oaScreens,
        ...dormScreens,
        ...cardScreens,
        ...locateScreens,
        ...meScreens,
        ...adminScreens,
        ...rosterImportScreens,
      },
    },
    SignedOut: { if: useIsSignedOut, screens: { ...authScreens, ...signedOutTerminalScreens } },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);

/** Each screen's link is its name in kebab case, with its params as the query: `campanile://booking-detail?bookingId=…`. */
const LINKING = { enabled: 'auto' as const, prefixes: ['campanile://'] };
const SIGNED_IN_LINKING = { ...LINKING, config: { initialRouteName: 'Tabs' } };

export function AppNavigator(): ReactElement {
  const account = useAppSelector(state => state.session.account);
  const { isDark, background, card, text, border } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background, card, text, border } };
  return (
    <AccountContext value={account}>
      {account && <NotificationDelivery />}
      <BiometricLockGate>
        <Navigation ref={navigationRef} theme={theme} linking={account ? SIGNED_IN_LINKING : LINKING} />
      </BiometricLockGate>
    </AccountContext>
  );
}
