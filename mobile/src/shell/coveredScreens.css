/*
 * The router hides a covered screen with `display: none`. A FlashList there would measure every row as empty,
 * lose its scroll position and page to its end, so the screen keeps its layout and is only made invisible.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
