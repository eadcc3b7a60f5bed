import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { RestoreFlow } from '../restore/RestoreFlow';
import { RecoveryOptions } from './RecoveryOptions';

const Stack = createNativeStackNavigator<{ Recovery: undefined; Restore: undefined }>();

/** Shown in place of the app when storage is unreadable. The app's navigator needs the store, so this has its own. */
export function RecoveryScreen({ error }: { error: unknown }): ReactNode {
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Recovery">{() => <RecoveryOptions error={error} />}</Stack.Screen>
        <Stack.Screen name="Restore">{() => <RestoreFlow hasExistingData />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
