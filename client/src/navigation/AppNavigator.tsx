import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { CatEditorScreen } from '../screens/catEditor/CatEditorScreen';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { DataStorageScreen } from '../screens/dataStorage/DataStorageScreen';
import { DayDetailScreen } from '../screens/dayDetail/DayDetailScreen';
import { FoodEditorScreen } from '../screens/foodEditor/FoodEditorScreen';
import { FoodPickerScreen } from '../screens/foodPicker/FoodPickerScreen';
import { GraphsScreen } from '../screens/graphs/GraphsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LabelsScreen } from '../screens/labels/LabelsScreen';
import { PlanEditorScreen } from '../screens/planEditor/PlanEditorScreen';
import { RestoreScreen } from '../screens/restore/RestoreScreen';
import { ScannerScreen } from '../screens/scanner/ScannerScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { UntrackedRangeScreen } from '../screens/untrackedRange/UntrackedRangeScreen';
import { VetReportScreen } from '../screens/vetReport/VetReportScreen';
import { useTheme } from '../theme/ThemeProvider';
import type { StackParams, TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Graphs" component={GraphsScreen} />
      <Tab.Screen name="Community" component={CommunityScreen} />
    </Tab.Navigator>
  );
}

export function AppNavigator(): ReactNode {
  const { name, colors } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: name === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="CatEditor" component={CatEditorScreen} />
        <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
        <Stack.Screen name="FoodPicker" component={FoodPickerScreen} />
        <Stack.Screen name="FoodEditor" component={FoodEditorScreen} />
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="DayDetail" component={DayDetailScreen} />
        <Stack.Screen name="UntrackedRange" component={UntrackedRangeScreen} />
        <Stack.Screen name="VetReport" component={VetReportScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Labels" component={LabelsScreen} />
        <Stack.Screen name="DataStorage" component={DataStorageScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
