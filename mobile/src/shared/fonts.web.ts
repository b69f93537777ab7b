/** A built page has far smaller fonts in its style sheet (see scripts/webFonts.ts), and draws without waiting. */
export async function loadFonts(): Promise<void> {
  if (__DEV__) await (await import('expo-font')).loadAsync((await import('./fontFiles')).fontFiles);
}
