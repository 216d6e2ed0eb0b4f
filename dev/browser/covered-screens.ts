/**
 * Keeps the layout of a screen that another covers, as a phone does. The web stack hides it with `display: none`;
 * a FlashList in it then measures each item as 0 high and mounts all of them.
 */
export function keepCoveredScreensLaidOut(): void {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }`;
  document.head.append(style);
}
