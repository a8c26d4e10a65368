/** Runs in the page. Lists text that overflows its parent, and words that a line break splits. */
export function findUnfitText() {
  const problems: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const text = node.textContent ?? '';
    const element = node.parentElement?.closest('[dir="auto"]');
    if (!element?.parentElement || element.closest('[aria-hidden="true"]')) continue;

    const parentRight = element.parentElement.getBoundingClientRect().right;
    if (element.getBoundingClientRect().right > parentRight + 1) problems.push(`overflow: ${text}`);

    // A longer word or an email address can be wider than any column.
    for (const word of text.matchAll(/(?<!\S)\p{L}{2,12}(?!\S)/gu)) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const lineOffsets = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lineOffsets.size > 1) problems.push(`split word "${word[0]}": ${text}`);
    }
  }
  return problems;
}
