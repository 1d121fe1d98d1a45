import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useInterruptedPhoto } from '../hooks/useInterruptedPhoto';
import AttachmentsScreen from '../screens/AttachmentsScreen';
import ConditionScreen from '../screens/ConditionScreen';
import PlatesScreen from '../screens/PlatesScreen';
import ReportsScreen from '../screens/ReportsScreen';
import SignatureScreen from '../screens/SignatureScreen';
import StatisticsScreen from '../screens/StatisticsScreen';
import TripDetailScreen from '../screens/TripDetailScreen';
import TripFormScreen from '../screens/TripFormScreen';
import { palette } from '../theme';
import Frame from './Frame';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };

/** A fresh Dashboard, over the screens up to the last one that has work in progress. */
function routesAfterLock(routes, work) {
  const busy = new Set([...work].map((held) => held.routeKey));
  const kept = routes.slice(0, routes.findLastIndex((route) => busy.has(route.key)) + 1);
  return [...kept, { name: 'Tabs', params: { coversWork: kept.length > 0 } }];
}

export default function Screens() {
  const container = useNavigationContainerRef();
  const [work] = useState(() => new Set());
  const locked = useSelector((state) => state.lock.locked);
  useInterruptedPhoto();

  useEffect(() => {
    if (!locked || !container.isReady()) return;
    const routes = routesAfterLock(container.getRootState().routes, work);
    container.resetRoot({ index: routes.length - 1, routes });
  }, [locked, container, work]);

  return (
    <NavigationContainer ref={container} theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={(props) => <Frame {...props} work={work} />}
      >
        <Stack.Screen
          name="Tabs"
          component={Tabs}
          options={{ animation: 'none', gestureEnabled: false }}
        />
        <Stack.Screen name="TripForm" component={TripFormScreen} />
        <Stack.Screen name="TripDetail" component={TripDetailScreen} />
        <Stack.Screen name="Attachments" component={AttachmentsScreen} />
        <Stack.Screen name="Condition" component={ConditionScreen} />
        {/* A swipe back would take a stroke of the signature. */}
        <Stack.Screen
          name="Signature"
          component={SignatureScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Plates" component={PlatesScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
        <Stack.Screen name="Statistics" component={StatisticsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
