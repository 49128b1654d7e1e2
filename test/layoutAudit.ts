/** Functions that run inside the page. Each is self-contained, because Playwright serializes it. */

/** Scales each text as Android's font scale would, up to the text's own limit. */
export function enlargeText(fontScale) {
  for (const element of document.querySelectorAll(':is(main, .window, [aria-modal]) *')) {
    const hasText = [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
    if (!hasText && element.tagName !== 'INPUT') continue;
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey];
    // react-native-web can put a provider between the Text component and its element.
    while (fiber.return && !fiber.memoizedProps?.style?.flat) fiber = fiber.return;
    const props = fiber.memoizedProps ?? {};
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    if (fontFamily.includes('ionicons') || props.allowFontScaling === false) continue;
    const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Returns each visible text that is cut off at a side, or that breaks inside a word. */
export function findClippedText() {
  const clippedTexts = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    if (!element.checkVisibility({ visibilityProperty: true, opacityProperty: true })) continue;
    if (element.closest('.system, .keyboard')) continue;
    for (const word of node.textContent.matchAll(/[\p{L}\p{N}]+/gu)) {
      const range = document.createRange();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const lineTops = new Set([...range.getClientRects()].map((rect) => Math.round(rect.top)));
      const { left, right } = range.getBoundingClientRect();
      let isClipped = lineTops.size > 1 || left < -1 || right > innerWidth + 1;
      for (let parent = element; parent && !isClipped; parent = parent.parentElement) {
        const box = parent.getBoundingClientRect();
        const isOutside = left < box.left - 1 || right > box.right + 1;
        isClipped = isOutside && getComputedStyle(parent).overflowX !== 'visible';
      }
      if (isClipped) clippedTexts.push(word[0]);
    }
  }
  return clippedTexts;
}

/** Returns the Latin words in the app's text and labels. */
export function findLatinWords() {
  const roots = [...document.querySelectorAll('main, .window, [aria-modal]')];
  const labels = roots.flatMap((root) =>
    [...root.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel),
  );
  const text = [...roots.map((root) => root.innerText), ...labels].join(' ');
  return [...new Set(text.match(/[A-Za-zé]{2,}/g))];
}
