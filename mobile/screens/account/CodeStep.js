import { useState } from 'react';

import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { useAccountStore } from '../../contexts/AccountContext.js';
import { useAndroidBack } from '../../hooks/useAndroidBack.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { CODE_LENGTH, codeSchema } from '../../utils/accountRules.js';
import { colors } from '../../utils/theme.js';
import { AccountForm } from './AccountForm.js';
import { CodeField } from './CodeField.js';
import { ResendButton } from './ResendButton.js';
import { useForm } from './useForm.js';

export function CodeStep({ email, onChangeEmail }) {
  const { signIn } = useAccountStore();
  const [wasResent, setWasResent] = useState(false);
  const form = useForm({ schema: codeSchema, sendValue: (code) => signIn({ email, code }) });
  const message = `We sent a ${wasResent ? 'new' : `${CODE_LENGTH}-digit`} code to`;
  useAnnouncement(`${message} ${email}`);
  useAndroidBack(onChangeEmail);

  function changeCode(code) {
    if (code === form.text) return;
    form.changeText(code);
    if (code.length === CODE_LENGTH) form.submitText(code);
  }

  function handleResend() {
    setWasResent(true);
    form.changeText('');
  }

  return (
    <AccountForm
      icon="email-outline"
      title="Check your email"
      message={
        <>
          {`${message}\n`}
          <AppText variant="label" isCompact>
            {email}
          </AppText>
        </>
      }
      field={<CodeField {...form.fieldProps} onChangeText={changeCode} />}
      errorMessage={form.errorMessage}
      submitProps={{ ...form.submitProps, title: 'Sign in' }}
    >
      <ResendButton email={email} onCodeSent={handleResend} />
      <Button
        variant="text"
        accent={colors.play}
        title="Use a different email"
        onPress={onChangeEmail}
      />
    </AccountForm>
  );
}
