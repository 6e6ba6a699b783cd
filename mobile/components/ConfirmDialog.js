import { colors } from '../utils/theme.js';
import { Button } from './Button.js';
import { Dialog } from './Dialog.js';
import { ErrorMessage } from './ErrorMessage.js';

/** Asks before a destructive action. It cannot be cancelled while `isBusy`. */
export function ConfirmDialog({
  confirmTitle,
  isBusy = false,
  errorMessage,
  onConfirm,
  onCancel,
  ...noticeProps
}) {
  return (
    <Dialog
      accent={colors.danger}
      onClose={() => {
        if (!isBusy) onCancel();
      }}
      {...noticeProps}
    >
      {errorMessage && <ErrorMessage message={errorMessage} />}
      <Button
        variant="filled"
        accent={colors.danger}
        title={confirmTitle}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button title="Cancel" isDisabled={isBusy} onPress={onCancel} />
    </Dialog>
  );
}
