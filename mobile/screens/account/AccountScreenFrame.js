import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { colors } from '../../utils/theme.js';

/** A screen that ends at the keyboard. Android needs the padding too: it is edge-to-edge. */
export function AccountScreenFrame({ title, children }) {
  const navigation = useNavigation();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <Screen>
        <ScreenHeader title={title}>
          <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />
        </ScreenHeader>
        {children}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.background },
});
