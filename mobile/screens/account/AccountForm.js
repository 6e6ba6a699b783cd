import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button.js';
import { ErrorMessage } from '../../components/ErrorMessage.js';
import { Notice } from '../../components/Notice.js';
import { ScreenBody } from '../../components/ScreenBody.js';
import { colors, spacing } from '../../utils/theme.js';

const MAX_FORM_WIDTH = 400;

/**
 * A Notice over a `field`, its error and the button that `submitProps` describes. `children` are
 * further actions. When the keyboard leaves too little room, it scrolls the button into view.
 */
export function AccountForm({
  field,
  errorMessage,
  submitProps,
  hasKeyboard = true,
  children,
  ...noticeProps
}) {
  const scrollViewRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [formHeight, setFormHeight] = useState(0);
  const hiddenHeight = hasKeyboard ? formHeight + spacing.sm - viewportHeight : 0;

  useEffect(() => {
    if (hiddenHeight > 0) scrollViewRef.current.scrollTo({ y: hiddenHeight });
  }, [hiddenHeight]);

  return (
    <ScreenBody
      ref={scrollViewRef}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <View
        style={[styles.column, styles.form]}
        onLayout={({ nativeEvent }) => setFormHeight(nativeEvent.layout.height)}
      >
        <View style={styles.notice}>
          <Notice accent={colors.play} {...noticeProps} />
        </View>
        {field}
        {errorMessage && <ErrorMessage message={errorMessage} />}
        <Button variant="filled" accent={colors.play} {...submitProps} />
      </View>
      <View style={styles.column}>{children}</View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_FORM_WIDTH },
  form: { gap: spacing.md },
  notice: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
