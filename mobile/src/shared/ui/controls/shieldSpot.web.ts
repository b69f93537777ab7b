/** Covers a spot for a moment, so that a double click neither selects text nor moves the focus on the next screen. */
export function shieldSpot(x: number, y: number, reach: number, ms: number): void {
  const shield = document.body.appendChild(document.createElement('div'));
  shield.style.cssText = `position: fixed; z-index: 2147483647; left: ${x - reach}px; top: ${y - reach}px; padding: ${reach}px`;
  shield.onmousedown = (event) => event.preventDefault();
  setTimeout(() => shield.remove(), ms);
}
