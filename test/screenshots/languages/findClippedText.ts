import type { Locator } from '@playwright/test';

/**
 * Describes each text under `root` that is clipped, ellipsized, wider than its control or the viewport,
 * or wrapped inside a word. Text that a scroller can reveal, or inside `ignoredSelector`, is accepted.
 */
export function findClippedText(root: Locator, ignoredSelector: string) {
  // The callback is serialized into the page, so it contains its own helpers.
  return root.evaluate((rootElement, selector) => {
    const TOLERANCE_PX = 1;
    const CONTROL_SELECTOR = '[role=button], [role=radio], [role=tab]';
    // Japanese, Korean and Chinese may wrap between any two characters.
    const WORD = /[\p{Script=Latin}\p{Script=Cyrillic}]+|\d[\d.,]*\d/gu;

    function getLineBoxes(node: Text, start: number, end: number) {
      const range = document.createRange();
      range.setStart(node, start);
      range.setEnd(node, end);
      return [...range.getClientRects()].filter(box => box.width > 0);
    }

    function getMatchBoxes(node: Text, pattern: RegExp) {
      return [...node.data.matchAll(pattern)].map(match =>
        getLineBoxes(node, match.index, match.index + match[0].length),
      );
    }

    function exceedsWidth(box: DOMRect, { left, right }) {
      return box.left < left - TOLERANCE_PX || box.right > right + TOLERANCE_PX;
    }

    // A font's box can be taller than its line, so only its center is compared.
    function exceedsHeight(box: DOMRect, { top, bottom }) {
      const centerY = box.top + box.height / 2;
      return centerY < top || centerY > bottom;
    }

    function isClipped(node: Text) {
      // A space at the end of a wrapped line may overflow.
      const boxes = getMatchBoxes(node, /\S+/g).flat();
      let isInVerticalScroller = false;
      for (let element = node.parentElement; element; element = element.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(element);
        if (overflowX === 'auto' && overflowY === 'hidden') {
          return false;
        }
        isInVerticalScroller ||= overflowY === 'auto';
        const bounds = element.getBoundingClientRect();
        const limitsWidth = overflowX !== 'visible' || element.matches(CONTROL_SELECTOR);
        const limitsHeight = overflowY !== 'visible' && !isInVerticalScroller;
        if (
          (limitsWidth && boxes.some(box => exceedsWidth(box, bounds))) ||
          (limitsHeight && boxes.some(box => exceedsHeight(box, bounds)))
        ) {
          return true;
        }
      }
      return boxes.some(box => exceedsWidth(box, { left: 0, right: window.innerWidth }));
    }

    function findDefect(node: Text) {
      if (isClipped(node)) {
        return 'clipped';
      }
      // Widget layouts shorten their text before it is drawn.
      if (node.parentElement.closest('svg') && node.data.endsWith('…')) {
        return 'ellipsized';
      }
      const hasWrappedWord = getMatchBoxes(node, WORD).some(boxes =>
        boxes.some(box => box.top !== boxes[0].top),
      );
      return hasWrappedWord ? 'wrapped inside a word' : null;
    }

    return [...rootElement.querySelectorAll('*')]
      .filter(element =>
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
      )
      .filter(element => !element.closest(selector))
      .flatMap(element => [...element.childNodes].filter(node => node instanceof Text))
      .map(node => ({ text: node.data, defect: findDefect(node) }))
      .filter(({ defect }) => defect !== null);
  }, ignoredSelector);
}
