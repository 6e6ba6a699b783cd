import * as v from 'valibot';

import { Button } from '../../components/Button.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { emailSchema } from '../../utils/accountRules.js';
import { colors } from '../../utils/theme.js';
import { AccountForm } from './AccountForm.js';
import { TextField } from './TextField.js';
import { useForm } from './useForm.js';

export function EmailStep({ initialEmail, onCodeSent }) {
  const { api } = useServices();
  const form = useForm({
    schema: emailSchema,
    initialText: initialEmail,
    async sendValue(email) {
      await api.requestCode({ email });
      onCodeSent(email);
    },
  });
  return (
    <AccountForm
      icon="podium"
      title="Join the leaderboard"
      message="No password needed: we email you a code. Your address stays private."
      field={
        <TextField
          label="Email"
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          enterKeyHint="send"
          {...form.fieldProps}
        />
      }
      errorMessage={form.errorMessage}
      submitProps={{
        ...form.submitProps,
        title: form.submitProps.isBusy ? 'Sending code…' : 'Send code',
      }}
    >
      {form.error?.code === 'rate_limited' && (
        <Button
          variant="text"
          accent={colors.play}
          title="I already have a code"
          onPress={() => onCodeSent(v.parse(emailSchema, form.text))}
        />
      )}
    </AccountForm>
  );
}
