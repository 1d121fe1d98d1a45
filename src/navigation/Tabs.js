import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import TabBar from '../components/TabBar';
import ActiveScreen from '../screens/ActiveScreen';
import DashboardScreen from '../screens/DashboardScreen';
import HistoryScreen from '../screens/HistoryScreen';
import SettingsScreen from '../screens/SettingsScreen';
import { selectActiveTrips } from '../store/selectors';
import Frame from './Frame';

const Tab = createBottomTabNavigator();

export default function Tabs() {
  const count = useSelector((state) => selectActiveTrips(state).length);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={(props) => <Frame {...props} />}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} options={{ icon: 'grid' }} />
      <Tab.Screen name="Active" component={ActiveScreen} options={{ icon: 'navigate', count }} />
      <Tab.Screen name="History" component={HistoryScreen} options={{ icon: 'albums' }} />
      <Tab.Screen name="Settings" component={SettingsScreen} options={{ icon: 'settings' }} />
    </Tab.Navigator>
  );
}
