import { useState } from 'react';

const unsent = new Map<string, string>();

/** Like `useState`, but the text is still there after a visit to another page, until `forget`. */
export function useUnsentText(key: string, initial: string) {
  const [text, setText] = useState(unsent.get(key) ?? initial);
  return {
    text,
    setText(typed: string) {
      unsent.set(key, typed);
      setText(typed);
    },
    forget: () => unsent.delete(key),
  };
}
