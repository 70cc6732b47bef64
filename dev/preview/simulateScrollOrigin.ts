/** A phone measures a horizontal scroll offset from the left edge, whereas a right-to-left page uses the right edge. */
export function simulateScrollOrigin(): void {
  const elementPrototype: { scroll: (this: Element, options: ScrollToOptions) => void } = Element.prototype;
  const scrollElement = elementPrototype.scroll;

  function scrollFromLeftEdge(this: Element, options: ScrollToOptions): void {
    const origin = getComputedStyle(this).direction === 'rtl' ? this.scrollWidth - this.clientWidth : 0;
    scrollElement.call(this, { ...options, left: options.left === undefined ? undefined : options.left - origin });
  }

  // The `scrollTo` of react-native-web calls `Element.scroll`.
  elementPrototype.scroll = scrollFromLeftEdge;
}
