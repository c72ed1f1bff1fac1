/** A browser scrolls an `overflow: hidden` element to reveal a focused child. A phone never does. */
export function preventClippedScrolling() {
  const resetScroll = ({ target }: Event) => {
    if (target instanceof Element && getComputedStyle(target).overflowY === 'hidden') {
      target.scrollTop = 0;
    }
  };
  addEventListener('scroll', resetScroll, { capture: true });
}
