import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDispatch, useSelector } from 'react-redux';
import { ROUTES } from '../config/routeNames';
import { COLORS } from '../config/theme';
import { FirstLaunchScreen } from '../screens/FirstLaunchScreen';
import { setParentGateOpen } from '../state/runtimeSlice';
import { selectActiveProfileId } from '../state/selectors/profileSelectors';
import { AccessGuard, ParentGuard } from './guards';
import { APP_ROUTES } from './routes';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: COLORS.background },
};
// A child's drag near the edge must not turn into the iOS back swipe.
const CHILD_OPTIONS = { gestureEnabled: false, animation: 'fade' };
const PARENT_ROUTE_NAMES = APP_ROUTES.filter(route => route.isParentScreen).map(
  route => route.name,
);

const renderParentLayout = ({ children }) => (
  <ParentGuard>{children}</ParentGuard>
);
const renderChildLayout = ({ route, children }) => (
  <AccessGuard params={route.params}>{children}</AccessGuard>
);

const APP_SCREENS = APP_ROUTES.map(({ name, getComponent, isParentScreen }) => (
  <Stack.Screen
    key={name}
    name={name}
    getComponent={getComponent}
    layout={isParentScreen ? renderParentLayout : renderChildLayout}
    options={isParentScreen ? undefined : CHILD_OPTIONS}
  />
));

export function RootNavigator({ initialState }) {
  const dispatch = useDispatch();
  const hasProfile = useSelector(
    state => selectActiveProfileId(state) !== null,
  );

  const closeGateOutsideParentArea = ({ routes, index }) => {
    if (!PARENT_ROUTE_NAMES.includes(routes[index].name)) {
      dispatch(setParentGateOpen(false));
    }
  };

  return (
    <NavigationContainer
      theme={THEME}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onStateChange={closeGateOutsideParentArea}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasProfile ? (
          APP_SCREENS
        ) : (
          <Stack.Screen
            name={ROUTES.firstLaunch}
            component={FirstLaunchScreen}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
