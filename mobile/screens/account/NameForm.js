import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { useAccount, useAccountStore } from '../../contexts/AccountContext.js';
import {
  displayNameSchema,
  getNameLength,
  MAX_NAME_LENGTH,
  MIN_NAME_LENGTH,
  normalizeName,
} from '../../utils/accountRules.js';
import { colors } from '../../utils/theme.js';
import { AccountForm } from './AccountForm.js';
import { TextField } from './TextField.js';
import { useForm } from './useForm.js';

/**
 * Edits the display name, and asks before an unsaved one is discarded. Calls `onDone` after a save,
 * or from the button named `skipTitle`.
 */
export function NameForm({ title, initialName = '', skipTitle, onDone }) {
  const navigation = useNavigation();
  const { account } = useAccount();
  const { setDisplayName } = useAccountStore();
  const [isSaved, setIsSaved] = useState(false);
  const [pendingExit, setPendingExit] = useState(null);
  const form = useForm({
    schema: displayNameSchema,
    initialText: initialName,
    async sendValue(displayName) {
      await setDisplayName(displayName);
      setIsSaved(true);
    },
  });
  const nameLength = getNameLength(form.text);
  const hasUnsavedName = !isSaved && nameLength > 0 && normalizeName(form.text) !== initialName;

  function confirmExit(exit) {
    Keyboard.dismiss();
    setPendingExit({ exit });
  }

  function discardName() {
    setPendingExit(null);
    pendingExit.exit();
  }

  usePreventRemove(hasUnsavedName, ({ data }) =>
    confirmExit(() => navigation.dispatch(data.action)),
  );

  // Waits for the render that lifts `usePreventRemove`.
  useEffect(() => {
    if (isSaved) onDone();
  }, [isSaved, onDone]);

  // After a 401 the typed name stays through the next sign-in, and the 401's message does not.
  const isErrorOutdated = account !== null && form.error?.code === 'unauthorized';
  const counterColor = nameLength > MAX_NAME_LENGTH ? colors.danger : colors.textMuted;
  return (
    <AccountForm
      icon="account-outline"
      title={title}
      message={`Other players see it on the leaderboard. Use ${MIN_NAME_LENGTH} to ${MAX_NAME_LENGTH} letters, digits and spaces.`}
      field={
        <TextField
          label="Display name"
          note={
            <AppText variant="secondary" color={counterColor} isTabular>
              {nameLength}/{MAX_NAME_LENGTH}
            </AppText>
          }
          autoCapitalize="words"
          enterKeyHint="done"
          {...form.fieldProps}
        />
      }
      errorMessage={isErrorOutdated ? null : form.errorMessage}
      submitProps={
        account
          ? { ...form.submitProps, title: 'Save name' }
          : { title: 'Sign in again', onPress: () => navigation.navigate('SignIn') }
      }
    >
      {skipTitle && (
        <Button
          variant="text"
          accent={colors.play}
          title={skipTitle}
          onPress={() => (hasUnsavedName ? confirmExit(onDone) : onDone())}
        />
      )}
      {pendingExit && (
        <ConfirmDialog
          icon="pencil-off-outline"
          title="Discard this name?"
          message="You have not saved it yet."
          confirmTitle="Discard"
          onConfirm={discardName}
          onCancel={() => setPendingExit(null)}
        />
      )}
    </AccountForm>
  );
}
