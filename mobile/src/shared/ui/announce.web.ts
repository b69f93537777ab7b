const KEPT_MS = 3000;

// Screen readers watch only live regions that existed before their text did.
const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('aria-live', 'polite');
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export function announce(message: string): void {
  const line = region.appendChild(document.createElement('p'));
  line.textContent = message;
  setTimeout(() => line.remove(), KEPT_MS);
}
