import { useState } from 'react';
import * as v from 'valibot';

import { useRequest } from '../../hooks/useRequest.js';
import { getErrorMessage } from '../../utils/errorMessages.js';

const FIELD_ERROR_CODES = ['invalid_request', 'invalid_code'];

/** The state of a form with one field. `sendValue(value)` receives the text as `schema` parses it. */
export function useForm({ schema, initialText = '', sendValue }) {
  const [text, setText] = useState(initialText);
  const [validationMessage, setValidationMessage] = useState(null);
  const { runRequest, isPending, error, clearError } = useRequest();

  function changeText(newText) {
    setText(newText);
    setValidationMessage(null);
    clearError();
  }

  function submitText(submittedText) {
    const { success, output, issues } = v.safeParse(schema, submittedText);
    if (success) runRequest(() => sendValue(output));
    else setValidationMessage(issues[0].message);
  }

  return {
    text,
    error,
    changeText,
    submitText,
    errorMessage: validationMessage ?? (error && getErrorMessage(error)),
    submitProps: { isBusy: isPending, onPress: () => submitText(text) },
    fieldProps: {
      value: text,
      isInvalid: validationMessage !== null || FIELD_ERROR_CODES.includes(error?.code),
      onChangeText: changeText,
      onSubmitEditing: () => submitText(text),
    },
  };
}
