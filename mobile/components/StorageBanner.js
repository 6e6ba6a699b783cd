import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStorageStatus } from '../contexts/RecordsContext.js';
import { colors, MAX_CONTENT_WIDTH, spacing } from '../utils/theme.js';
import { Button } from './Button.js';
import { Card } from './Card.js';
import { ErrorMessage } from './ErrorMessage.js';
import { IconButton } from './IconButton.js';

const MESSAGES = {
  saveFailed: 'Changes not saved. Free up some space, then retry.',
  readOnly:
    'Some saved data could not be opened, so changes may not be kept. Restart or update Orthant.',
};

function StorageWarning({ status, onRetry }) {
  const { top } = useSafeAreaInsets();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <View style={[styles.position, { top }]}>
      <Card style={styles.banner}>
        <View style={styles.message}>
          <ErrorMessage message={MESSAGES[status]} isCompact />
        </View>
        {status === 'saveFailed' && (
          <Button variant="text" title="Retry" label="Retry saving" isCompact onPress={onRetry} />
        )}
        <IconButton icon="close" label="Dismiss" onPress={() => setIsDismissed(true)} />
      </Card>
    </View>
  );
}

/** Tells the user, above any screen, that a record could not be read or saved. */
export function StorageBanner() {
  const { status, retrySaves } = useStorageStatus();
  return status !== 'ok' && <StorageWarning key={status} status={status} onRetry={retrySaves} />;
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: spacing.sm, right: spacing.sm, alignItems: 'center' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    marginTop: spacing.xs,
    padding: spacing.sm,
    borderColor: colors.danger,
  },
  message: { flex: 1, paddingHorizontal: spacing.xs },
});
