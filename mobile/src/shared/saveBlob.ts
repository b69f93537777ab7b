// Safari reads the address some time after the click.
const KEEP_MS = 60_000;

/** For `.web` files: saves through the browser's own download. */
export function saveBlob(fileName: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
}
