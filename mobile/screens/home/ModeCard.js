import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Badge } from '../../components/Badge.js';
import { cardStyle } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { IconTile } from '../../components/IconTile.js';
import { Touchable } from '../../components/Touchable.js';
import { useOpenTab } from '../../hooks/useOpenTab.js';
import { colors, spacing } from '../../utils/theme.js';

const useNoStatus = () => null;

export function ModeCard({ mode: { name, tagline, icon, accent, useStatus = useNoStatus } }) {
  const openTab = useOpenTab();
  const status = useStatus();
  return (
    <Touchable
      label={status ? `${name}, ${status.badge}, ${status.detail}` : name}
      accessibilityHint={tagline}
      onPress={status?.onPress ?? (() => openTab(name))}
      style={[cardStyle, styles.card]}
    >
      <IconTile icon={icon} accent={accent} />
      <View style={styles.texts}>
        <AppText variant="title">{name}</AppText>
        <AppText variant="secondary" color={colors.textMuted}>
          {tagline}
        </AppText>
        {status && (
          <View style={styles.status}>
            <Badge title={status.badge} icon={status.icon} accent={accent} />
            <AppText variant="caption" color={colors.textMuted} isTabular style={styles.detail}>
              {status.detail}
            </AppText>
          </View>
        )}
      </View>
      <Icon name="chevron-right" color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
  detail: { flexShrink: 1 },
});
