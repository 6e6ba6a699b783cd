import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { HomeButton } from '../../components/HomeButton.js';
import { Screen } from '../../components/Screen.js';
import { ScreenBody } from '../../components/ScreenBody.js';
import { HypercubePreview } from '../../hypercube/HypercubePreview.js';
import { MODES } from '../../modes/registry.js';
import { colors, spacing } from '../../utils/theme.js';
import { ModeCard } from './ModeCard.js';

export function HomeScreen() {
  return (
    <Screen>
      <ScreenBody>
        <View style={styles.hero}>
          <HypercubePreview dimension={4} style={styles.logo} />
          <AppText role="heading" variant="display" isCentered>
            Orthant
          </AppText>
          <AppText color={colors.textMuted} isCentered>
            Turn a cube in up to six dimensions
          </AppText>
        </View>
        <View style={styles.homeButton}>
          <HomeButton />
        </View>
        {MODES.map((mode) => (
          <ModeCard key={mode.name} mode={mode} />
        ))}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  homeButton: { position: 'absolute', top: spacing.sm, left: spacing.lg },
  hero: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  logo: { minHeight: 44, maxHeight: 280 },
});
