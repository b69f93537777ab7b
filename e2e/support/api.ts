import {
  API_PREFIX,
  type Endpoint,
  type EndpointName,
  type Endpoints,
  endpoints,
  fillPath,
  type Photo,
  type RequestOf,
  type ResponseOf,
} from '@marketplace/contract';

interface Parts {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** Calls the API by endpoint name, for arranging and checking data. A refusal throws. */
export function apiCaller(serverUrl: string, token?: string) {
  async function send(endpoint: Endpoint, { params, query = {}, body }: Parts) {
    const url = new URL(API_PREFIX + fillPath(endpoint.path, params), serverUrl);
    for (const [key, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(key, String(value));
    }
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url, {
      method: endpoint.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${endpoint.method} ${url.pathname}: ${response.status} ${text}`);
    return endpoint.response ? (JSON.parse(text) as unknown) : text || undefined;
  }

  const api = <Name extends EndpointName>(name: Name, request?: RequestOf<Endpoints[Name]>) =>
    send(endpoints[name], (request ?? {}) as Parts) as Promise<ResponseOf<Endpoints[Name]>>;

  function upload(file: { name: string; buffer: Buffer }) {
    const body = new FormData();
    body.append('file', new Blob([new Uint8Array(file.buffer)]), file.name);
    return send(endpoints.uploadPhoto, { body }) as Promise<Photo>;
  }

  return { api, upload };
}
