import { MODES } from '../modes/registry.js';
import { LeaderboardScreen } from '../screens/leaderboard/LeaderboardScreen.js';
import { SettingsScreen } from '../screens/settings/SettingsScreen.js';
import { colors } from '../utils/theme.js';

export const TABS = [
  ...MODES,
  { name: 'Leaderboard', icon: 'podium', accent: colors.play, component: LeaderboardScreen },
  { name: 'Settings', icon: 'cog-outline', accent: colors.text, component: SettingsScreen },
];
