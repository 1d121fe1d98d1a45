// These run inside the page.

/**
 * Sets text as a phone does at 200 %, which no browser setting does for sizes in pixels. As in the
 * app, titles and key figures stop at 150 %, and icons and the tab bar keep their size.
 */
export function enlargeText() {
  const enlarge = () => {
    for (const element of document.querySelectorAll(':is(div, h1, h2)[dir], input, textarea')) {
      const { fontSize, fontFamily } = getComputedStyle(element);
      const size = parseFloat(fontSize);
      const inTabBar = size < 14 && element.closest('[role="tab"]');
      if (element.dataset.enlarged || /ionicons/i.test(fontFamily) || inTabBar) continue;
      element.dataset.enlarged =
        size * (element.tagName === 'H1' || size > 24 || size < 14 ? 1.5 : 2);
    }
  };
  addEventListener('DOMContentLoaded', () => {
    const style = document.head.appendChild(document.createElement('style'));
    style.textContent = `[data-enlarged] { font-size: attr(data-enlarged px) !important }
      [data-enlarged] span { font-size: inherit !important }`;
    new MutationObserver(enlarge).observe(document.body, { childList: true, subtree: true });
  });
}

/** Controls under 48 px, and controls or text that leave the sides of the screen. */
export function findMisfits() {
  const CONTROLS =
    'button, input, textarea, [role="radio"], [role="tab"], [role="switch"], [role="link"]';
  return [...document.querySelectorAll(`${CONTROLS}, [dir="auto"]`)].flatMap((element) => {
    const { width, height, left, right } = element.getBoundingClientRect();
    if (!width || element.closest('[inert], [aria-hidden="true"]')) return [];
    const name = element.ariaLabel ?? element.textContent;
    if (left < -0.5 || right > innerWidth + 0.5) return [`${name} leaves the screen`];
    const tooSmall = element.matches(CONTROLS) && Math.min(width, height) < 47.5;
    return tooSmall ? [`${name} is ${width} by ${height}`] : [];
  });
}
