/** A phone measures a horizontal scroll offset from the left edge, whereas a right-to-left page uses the right edge. */
export function simulateScrollOrigin(): void {
  function scrollFromLeftEdge(this: Element, options: ScrollToOptions): void {
    const isMirrored = options.left !== undefined && getComputedStyle(this).direction === 'rtl';
    const maxOffset = this.scrollWidth - this.clientWidth;
    this.scrollTo(isMirrored ? { ...options, left: (options.left ?? 0) - maxOffset } : options);
  }

  // The `scrollTo` of react-native-web calls `Element.scroll`.
  Object.assign(Element.prototype, { scroll: scrollFromLeftEdge });
}
