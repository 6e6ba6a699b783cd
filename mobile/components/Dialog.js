import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../utils/theme.js';
import { Card } from './Card.js';
import { Notice } from './Notice.js';

/** A centered card that scrolls when it is too tall. Takes the props of Notice. */
export function DialogCard({ style, ...noticeProps }) {
  return (
    <ScrollView alwaysBounceVertical={false} style={style} contentContainerStyle={styles.center}>
      <Card style={styles.card}>
        <Notice {...noticeProps} />
      </Card>
    </ScrollView>
  );
}

/** A modal DialogCard, which holds focus while mounted. Android Back calls `onClose`. */
export function Dialog({ onClose, ...noticeProps }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={noticeProps.title}
      onRequestClose={onClose}
    >
      <DialogCard
        style={[styles.backdrop, { paddingTop: top, paddingBottom: bottom }]}
        {...noticeProps}
      />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  card: { width: '100%', maxWidth: 320, padding: spacing.xl },
});
