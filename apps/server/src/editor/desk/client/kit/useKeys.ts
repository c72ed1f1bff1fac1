import { useEffect, useEffectEvent } from 'react';

/** By position, so that a Korean or Japanese layout changes nothing: `Shift+KeyE`, `Mod+KeyZ`. */
const chordOf = (event: KeyboardEvent) =>
  [
    (event.ctrlKey || event.metaKey) && 'Mod',
    event.altKey && 'Alt',
    event.shiftKey && 'Shift',
    event.code.replace('NumpadEnter', 'Enter'),
  ]
    .filter(Boolean)
    .join('+');

/** Shortcuts for the whole page, except in dialogs and in the elements that `unlessIn` selects. */
export function useKeys(
  shortcuts: Record<string, (event: KeyboardEvent) => void>,
  unlessIn?: string,
) {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const act = shortcuts[chordOf(event)];
    const isIn = (selector?: string) => selector && document.activeElement?.closest(selector);
    if (!act || event.isComposing || isIn('dialog') || isIn(unlessIn)) return;
    event.preventDefault();
    act(event);
  });

  useEffect(() => {
    addEventListener('keydown', onKey);
    return () => removeEventListener('keydown', onKey);
  }, []);
}
