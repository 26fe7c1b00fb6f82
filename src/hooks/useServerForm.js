import { useState } from 'react';
import { useAction } from './useAction.js';

/** A form of text fields that goes to the server. Its errors show from the first try on. */
export const useServerForm = (check, initial, onSubmit) => {
  const [values, setValues] = useState(initial);
  const [wasTried, setWasTried] = useState(false);
  const { value, fields } = check(values);
  const { run, busy, error, clearError } = useAction(async () => {
    setWasTried(true);
    if (value) await onSubmit(value);
  });
  const problems = { ...error?.fields, ...(wasTried && fields) };

  return {
    values,
    busy,
    submit: run,
    /** The failure, if it belongs to no field. */
    error: Object.keys(values).some((name) => error?.fields?.[name]) ? null : error,
    field: (name) => ({
      value: values[name],
      error: problems[name]?.message,
      onSubmitEditing: run,
      onChangeText: (text) => {
        setValues((last) => ({ ...last, [name]: text }));
        clearError();
      },
    }),
  };
};
