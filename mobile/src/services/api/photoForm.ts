declare global {
  interface FormData {
    /** React Native streams a file from its address. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

/** The server reads the format from the bytes, so the name and type only mark the part as a file. */
export function photoForm(uri: string): Promise<FormData> {
  const form = new FormData();
  form.append('file', { uri, name: 'photo', type: 'application/octet-stream' });
  return Promise.resolve(form);
}
