import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns `openTab(tabName)`, which also closes every screen stacked above the tabs. */
export function useOpenTab() {
  const navigation = useNavigation();
  return useCallback(
    (tabName) => navigation.navigate('Tabs', { screen: tabName }, { pop: true }),
    [navigation],
  );
}
