import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText.js';
import { Icon } from '../components/Icon.js';
import { Touchable } from '../components/Touchable.js';
import { colors, fonts, MAX_CONTENT_WIDTH, radii, spacing } from '../utils/theme.js';
import { TABS } from './tabs.js';
import { useTabPreloading } from './useTabPreloading.js';

const TabButton = memo(function TabButton({ tab: { name, icon, accent }, isSelected, navigation }) {
  const color = isSelected ? accent : colors.textMuted;
  return (
    <Touchable
      role="tab"
      label={name}
      aria-selected={isSelected}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      {isSelected && <View style={[styles.indicator, { backgroundColor: accent }]} />}
      <Icon name={icon} size={24} color={color} />
      <AppText color={color} maxFontSizeMultiplier={1.2} style={styles.label}>
        {name}
      </AppText>
    </Touchable>
  );
});

/** Sizes each tab by its label, so that "Leaderboard" fits a 320-point screen. Home has no tab. */
export function TabBar({ state, navigation, insets }) {
  useTabPreloading(navigation);
  const currentTabName = state.routes[state.index].name;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={tab.name === currentTabName}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: { position: 'absolute', top: -1, width: 28, height: 2, borderRadius: radii.pill },
  label: { fontFamily: fonts.semibold, fontSize: 11 },
});
