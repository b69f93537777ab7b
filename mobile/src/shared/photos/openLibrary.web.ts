import type { PickedFile } from './localPhoto';

function measure(file: File): Promise<PickedFile> {
  const image = new Image();
  return new Promise((resolve) => {
    image.onload = image.onerror = () =>
      resolve({
        uri: image.src,
        mimeType: file.type,
        width: image.naturalWidth,
        height: image.naturalHeight,
      });
    image.src = URL.createObjectURL(file);
  });
}

/** Expo's picker hides and refuses a file whose type the browser leaves blank, as Windows does for HEIC. */
export async function openLibrary(limit: number): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*,.heic,.heif,.avif',
    multiple: limit > 1,
    hidden: true,
  });
  // Safari tells only an input that is in the page what was chosen.
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  return Promise.all([...(input.files ?? [])].slice(0, limit).map(measure));
}
