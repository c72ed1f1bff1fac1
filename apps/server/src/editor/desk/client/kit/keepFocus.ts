import type { MouseEvent } from 'react';

/** As a button's `onMouseDown`, it leaves the focus in the field where Enter submits. */
export const keepFocus = (event: MouseEvent) => event.preventDefault();
