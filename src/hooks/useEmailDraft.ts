import { useState } from 'react';

import { emailSchema } from '../../protocol/backend';

export interface EmailDraft {
  text: string;
  setText(text: string): void;
  /** True from a refused `submit` until the text is valid. */
  isInvalid: boolean;
  /** Calls `onValid` with the trimmed address, or with null for an empty field. */
  submit(onValid: (email: string | null) => void): void;
}

export function useEmailDraft(initialEmail: string | null): EmailDraft {
  const [text, setText] = useState(initialEmail ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const email = text.trim() || null;
  const isValid = email === null || emailSchema.safeParse(email).success;
  return {
    text,
    setText,
    isInvalid: wasSubmitted && !isValid,
    submit(onValid) {
      setWasSubmitted(true);
      if (isValid) {
        onValid(email);
      }
    },
  };
}
