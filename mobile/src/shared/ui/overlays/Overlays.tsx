// Modules run on first use, and the web's live region must exist before its first message.
import '../announce';
import { useCovered } from './Layer';
import { PresentedNodes } from './present';
import { Toasts } from './Toasts';

/** Rendered once, last in the root layout: toasts, and whatever `confirm`, `showMenu` and the like present. */
export function Overlays() {
  const covered = useCovered();
  return (
    <>
      <PresentedNodes />
      {!covered && <Toasts />}
    </>
  );
}
