import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { runInThisContext } from 'node:vm';
import { API_PREFIX, endpoints, fillPath } from '@marketplace/contract';

/** Node's own globals, since the test's are a phone's. */
export const node = runInThisContext('globalThis');

/** Starts the real server, and points the app at it. */
export async function startServer() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'scripts/throwawayServer.ts'], {
    cwd: path.join(__dirname, '../../..'),
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const [url] = await once(createInterface(child.stdout), 'line');
  process.env.EXPO_PUBLIC_API_URL = url;

  async function call(token, name, { params, query, body, form } = {}) {
    const { method, path: template } = endpoints[name];
    const address = `${url}${API_PREFIX}${fillPath(template, params)}?${new URLSearchParams(query)}`;
    const response = await node.fetch(address, {
      method,
      body: form ?? JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${name} answered ${response.status}: ${text}`);
    return text && JSON.parse(text);
  }

  /** An account that calls the API beside the app. Without a profile, it has yet to go through setup. */
  async function signIn(handle, profile) {
    const { token } = await call(null, 'signIn', { body: { idToken: `local:${handle}` } });
    const api = (name, request) => call(token, name, request);
    function upload(file) {
      const form = new node.FormData();
      form.append('file', new node.Blob([readFileSync(file)]), 'photo');
      return api('uploadPhoto', { form });
    }
    if (profile) await api('updateMe', { body: profile });
    return { token, api, upload };
  }

  async function stop() {
    child.stdin.end();
    await once(child, 'exit');
  }

  return { signIn, stop };
}
