/** A ref for whichever item is selected. */
export function keepInView(element: HTMLElement | null) {
  element?.scrollIntoView({ block: 'nearest' });
}
