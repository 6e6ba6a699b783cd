import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { cardStyle } from '../../../components/Card.js';
import { Icon } from '../../../components/Icon.js';
import { Touchable } from '../../../components/Touchable.js';
import { getPlaneCount } from '../../../hypercube/geometry.js';
import { HypercubePreview } from '../../../hypercube/HypercubePreview.js';
import { HYPERCUBE_NAMES } from '../../../hypercube/labels.js';
import { formatDuration } from '../../../utils/format.js';
import { colors, fonts, spacing } from '../../../utils/theme.js';
import { getActivePlaneCount } from '../rules.js';

export function DimensionCard({ dimension, isLocked, isAssisted, bestTimeMs, onPress }) {
  const name = HYPERCUBE_NAMES[dimension];
  const detail = isLocked
    ? `Complete ${dimension - 1}D to unlock`
    : `${getPlaneCount(dimension)} axes · ${getActivePlaneCount(dimension)}\u00A0spinning`;
  const bestTitle = isAssisted ? 'Step best' : 'Best';
  const bestText = bestTimeMs === null ? null : formatDuration(bestTimeMs);

  return (
    <Touchable
      label={`${dimension}D ${name}, ${detail}${bestText ? `, ${bestTitle} ${bestText}` : ''}`}
      isDisabled={isLocked}
      onPress={onPress}
      style={[cardStyle, styles.card]}
    >
      <View aria-hidden style={[styles.preview, isLocked && styles.lockedPreview]}>
        <HypercubePreview
          dimension={dimension}
          isRotating={false}
          color={isLocked ? colors.textMuted : undefined}
        />
      </View>
      <View style={styles.texts}>
        <View style={styles.description}>
          <View style={styles.title}>
            <AppText variant="title" color={isLocked ? colors.textMuted : colors.text}>
              {dimension}D
            </AppText>
            <AppText variant="secondary" color={colors.textMuted}>
              {name}
            </AppText>
          </View>
          <AppText variant="secondary" color={colors.textMuted}>
            {detail}
          </AppText>
        </View>
        {bestText && (
          <View>
            <AppText variant="caption" color={colors.textMuted}>
              {bestTitle}
            </AppText>
            <AppText isTabular style={styles.time}>
              {bestText}
            </AppText>
          </View>
        )}
      </View>
      {isLocked ? (
        <View testID="lock-icon" style={styles.lock}>
          <Icon name="lock" size={20} color={colors.textMuted} />
        </View>
      ) : (
        <Icon name="chevron-right" size={20} color={colors.textMuted} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A locked card keeps full opacity, since its text says how to unlock it.
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    opacity: 1,
  },
  preview: { width: '19%', maxWidth: 96, aspectRatio: 1 },
  lock: { marginRight: spacing.sm },
  lockedPreview: { opacity: 0.4 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginLeft: spacing.xs,
  },
  description: { flexShrink: 1, gap: 2 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  time: { fontFamily: fonts.bold },
});
