import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { UserScopeContext, useSession, useUserScope } from '../hooks/useRuntime';
import { signedOutAccountScreens } from '../screens/account/routes';
import { LoginScreen } from '../screens/auth/LoginScreen';
import { useTheme } from '../theme';
import { FisherNavigator } from './FisherNavigator';
import { OfficerNavigator } from './OfficerNavigator';
import { ScreenStack } from './ScreenStack';

const SIGNED_OUT_SCREENS = { Login: LoginScreen, ...signedOutAccountScreens };

function SignedInNavigator() {
  const { user } = useUserScope();
  useLiveUpdates();
  return user.role === 'officer' ? <OfficerNavigator /> : <FisherNavigator />;
}

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  const { background, primary, text, surface, divider } = colors;
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background, primary, text, card: surface, border: divider },
  };
}

export function RootNavigator({ navigationRef }) {
  const userScope = useSession((session) => session.userScope);
  return (
    // The key gives each session a navigation state of its own.
    <NavigationContainer key={userScope?.token} ref={navigationRef} theme={useNavigationTheme()}>
      {userScope ? (
        <UserScopeContext value={userScope}>
          <QueryClientProvider client={userScope.queryClient}>
            <SignedInNavigator />
          </QueryClientProvider>
        </UserScopeContext>
      ) : (
        <ScreenStack screens={SIGNED_OUT_SCREENS} />
      )}
    </NavigationContainer>
  );
}
