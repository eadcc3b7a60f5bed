import { useNavigation } from '@react-navigation/native';

import { useExclusiveAction } from './useExclusiveAction';

/** Wraps a save that ends by leaving the screen: presses are ignored while it runs and during the transition. */
export function useSaveAction(save: () => Promise<void>): ReturnType<typeof useExclusiveAction> {
  const navigation = useNavigation();
  return useExclusiveAction(async () => {
    if (navigation.isFocused()) await save();
  });
}
