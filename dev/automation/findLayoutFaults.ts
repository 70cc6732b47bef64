export interface LayoutFault {
  kind: 'truncated' | 'overflows' | 'broken word' | 'small target' | 'no label' | 'no role';
  text: string;
}

/** Runs in the page, so it can use no import or outer variable. */
export function findLayoutFaults(): LayoutFault[] {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1.5;
  const faults: LayoutFault[] = [];

  function listVisibleElements(selector: string): HTMLElement[] {
    return [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden="true"]'),
    );
  }

  /** Whether the text passes a side of the window, or of an ancestor that is painted or clips. */
  function isOverflowing(element: HTMLElement, textBounds: DOMRect): boolean {
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, backgroundColor, transform } = getComputedStyle(ancestor);
      const isSwiped = new DOMMatrix(transform).m41 !== 0;
      if (overflowX === 'auto' || overflowX === 'scroll' || isSwiped) return false;
      if (overflowX === 'visible' && backgroundColor === 'rgba(0, 0, 0, 0)') continue;
      const { left, right } = ancestor.getBoundingClientRect();
      if (textBounds.left < left - TOLERANCE || textBounds.right > right + TOLERANCE) return true;
    }
    return false;
  }

  function auditWords(element: HTMLElement, textNode: Node): void {
    const range = document.createRange();
    for (const { 0: word, index } of (textNode.textContent ?? '').matchAll(/[\p{L}\p{M}\d,.]+/gu)) {
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      const bounds = range.getBoundingClientRect();
      const lineHeight = range.getClientRects()[0]?.height ?? 0;
      if (bounds.height > lineHeight * 1.5) faults.push({ kind: 'broken word', text: word });
      else if (isOverflowing(element, bounds)) faults.push({ kind: 'overflows', text: element.innerText });
    }
  }

  function auditText(element: HTMLElement): void {
    const { overflowX, fontSize } = getComputedStyle(element);
    const hasHiddenLine = element.scrollHeight > element.clientHeight + parseFloat(fontSize) / 2;
    if (overflowX !== 'visible' && (element.scrollWidth > element.clientWidth || hasHiddenLine)) {
      faults.push({ kind: 'truncated', text: element.innerText });
      return;
    }
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) auditWords(element, walker.currentNode);
  }

  function auditControl(element: HTMLElement): void {
    const text = element.ariaLabel ?? element.innerText;
    const { width, height } = element.getBoundingClientRect();
    const isBackdrop = width >= innerWidth && height >= innerHeight;
    if (isBackdrop) return;
    if (text.trim() === '') faults.push({ kind: 'no label', text: element.parentElement?.innerText ?? '' });
    // A text field's target is its frame, and a link inside a sentence has no size of its own.
    if (element.matches('input, textarea, [dir="auto"] *')) return;
    if (!element.role) faults.push({ kind: 'no role', text });
    if (Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
      faults.push({ kind: 'small target', text: `${Math.round(width)} × ${Math.round(height)} ${text}` });
    }
  }

  listVisibleElements('[dir="auto"]:not(input, textarea)').forEach(auditText);
  listVisibleElements('[tabindex="0"], button, input, textarea').forEach(auditControl);
  return faults;
}
