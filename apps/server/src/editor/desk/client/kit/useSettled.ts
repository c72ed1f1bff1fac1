import { useEffect, useState } from 'react';

const PAUSE_MS = 200;

/** Typed text, trimmed, as it was when the typing last paused. */
export function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(setSettled, PAUSE_MS, text);
    return () => clearTimeout(timer);
  }, [text]);
  return settled.trim();
}
