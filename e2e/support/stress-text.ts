export interface TextStress {
  fontScale: number;
  /** Maps a name to the text that replaces it. */
  longNames: Record<string, string>;
}

/**
 * Runs in the page, and returns the function that undoes it. react-native-web has no font scale,
 * so each text is scaled here as a phone would, within the limit in its React props.
 */
export function stressText({ fontScale, longNames }: TextStress) {
  const undoSteps = [];

  function getScale(element: Element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const elements = document.querySelectorAll<HTMLElement>('html, [dir="auto"], [dir="auto"] *');
  const sizes = [...elements].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    const { style } = element;
    const original = { fontSize: style.fontSize, lineHeight: style.lineHeight };
    undoSteps.push(() => Object.assign(style, original));
    style.fontSize = `${fontSize * getScale(element)}px`;
    if (lineHeight) style.lineHeight = `${lineHeight * getScale(element)}px`;
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const text = node.nodeValue;
    const longText = text.replace(/[A-Z]\w+/g, (word) => longNames[word] ?? word);
    if (longText === text) continue;
    node.nodeValue = longText;
    undoSteps.push(() => (node.nodeValue = node.nodeValue.replace(longText, () => text)));
  }

  return () => undoSteps.forEach((undoStep) => undoStep());
}
