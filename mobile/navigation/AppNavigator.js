import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from 'react-error-boundary';

import { MODES } from '../modes/registry.js';
import { DisplayNameScreen } from '../screens/account/DisplayNameScreen.js';
import { LocalBestsScreen } from '../screens/account/LocalBestsScreen.js';
import { SignInScreen } from '../screens/account/SignInScreen.js';
import { ErrorScreen } from '../screens/ErrorScreen.js';
import { HomeScreen } from '../screens/home/HomeScreen.js';
import { colors } from '../utils/theme.js';
import { TabBar } from './TabBar.js';
import { TABS } from './tabs.js';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const STACK_SCREENS = [
  ...MODES.flatMap((mode) => mode.stackScreens),
  { name: 'SignIn', component: SignInScreen },
  { name: 'DisplayName', component: DisplayNameScreen },
  { name: 'LocalBests', component: LocalBestsScreen },
];
const SCREEN_OPTIONS = { headerShown: false };
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

function TabErrorScreen(fallbackProps) {
  return <ErrorScreen {...fallbackProps} isVisible={useIsFocused()} />;
}

/** Tabs are mounted before they are visited, so a render error in one must stay inside it. */
function renderTabLayout({ navigation, children }) {
  return (
    <ErrorBoundary FallbackComponent={TabErrorScreen} onReset={() => navigation.navigate('Home')}>
      {children}
    </ErrorBoundary>
  );
}

/** Home is the first route, so Android Back leads from any tab to Home, and from there out. */
function TabNavigator() {
  return (
    <Tab.Navigator
      screenLayout={renderTabLayout}
      screenOptions={SCREEN_OPTIONS}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

export function AppNavigator({ onReady }) {
  return (
    <NavigationContainer theme={THEME} onReady={onReady}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {STACK_SCREENS.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
