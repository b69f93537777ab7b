import { apiClient } from '../../scripts/apiClient';

/** For arranging and checking data. `upload` takes a file as Playwright's file chooser does. */
export function apiCaller(serverUrl: string, token?: string) {
  const { call, upload } = apiClient(serverUrl, token);
  return {
    api: call,
    upload: (file: { name: string; mimeType: string; buffer: Buffer }) => upload(file.buffer),
  };
}
