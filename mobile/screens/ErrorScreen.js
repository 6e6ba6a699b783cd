import { StyleSheet } from 'react-native';

import { Button } from '../components/Button.js';
import { Notice } from '../components/Notice.js';
import { Screen } from '../components/Screen.js';
import { ScreenBody } from '../components/ScreenBody.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { colors } from '../utils/theme.js';

const TITLE = 'Something went wrong';

/** Replaces a tab, or the whole navigator, after a render error. Resetting leads to Home. */
export function ErrorScreen({ resetErrorBoundary, isVisible = true }) {
  useAnnouncement(isVisible && TITLE);
  return (
    <Screen>
      <ScreenBody contentStyle={styles.center}>
        <Notice
          icon="cube-off-outline"
          accent={colors.danger}
          title={TITLE}
          message="This screen could not be shown. Your settings and best times are safe."
        >
          <Button variant="filled" icon="home" title="Home" onPress={resetErrorBoundary} />
        </Notice>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { justifyContent: 'center' },
});
