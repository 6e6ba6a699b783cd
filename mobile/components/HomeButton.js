import { memo } from 'react';

import { useOpenTab } from '../hooks/useOpenTab.js';
import { IconButton } from './IconButton.js';

export const HomeButton = memo(function HomeButton() {
  const openTab = useOpenTab();
  return <IconButton icon="home" label="Home" onPress={() => openTab('Home')} />;
});
