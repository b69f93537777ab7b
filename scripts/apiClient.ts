import {
  API_PREFIX,
  type EndpointName,
  type Endpoints,
  endpoints,
  fillPath,
  type Photo,
  type RequestOf,
  type ResponseOf,
} from '@marketplace/contract';

interface Parts {
  method?: string;
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  headers?: Record<string, string>;
}

async function readBody(response: Response): Promise<unknown> {
  const type = response.headers.get('content-type') ?? '';
  if (type.includes('json')) return response.json();
  return type.startsWith('image/') ? Buffer.from(await response.arrayBuffer()) : response.text();
}

function photoForm(bytes: Uint8Array | string): Parts {
  const body = new FormData();
  body.append('file', new Blob([Buffer.from(bytes)]), 'photo');
  return { body };
}

/** Calls a server over real HTTP by the contract's endpoint names, for tests and the benchmark. */
export function apiClient(serverUrl: string, token?: string) {
  async function request(path: string, { method = 'GET', body, headers }: Parts = {}) {
    const isForm = body instanceof FormData;
    const response = await fetch(serverUrl + path, {
      method,
      body: isForm ? body : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }

  /** Gives `{status, headers, body}`, whatever the outcome. */
  function attempt(name: EndpointName, { params, query = {}, body, headers }: Parts = {}) {
    const { method, path } = endpoints[name];
    const search = new URLSearchParams();
    for (const [key, value] of Object.entries(query)) {
      if (value !== undefined && value !== null) search.set(key, String(value));
    }
    const address = API_PREFIX + fillPath(path, params) + (search.size ? `?${search}` : '');
    return request(address, { method, body, headers });
  }

  async function answerOf(name: EndpointName, parts?: Parts) {
    const { status, body } = await attempt(name, parts);
    if (status >= 400) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  return {
    request,
    attempt,
    /** Gives the body, and throws on a refusal. */
    call: <Name extends EndpointName>(name: Name, input?: RequestOf<Endpoints[Name]>) =>
      answerOf(name, input as Parts) as Promise<ResponseOf<Endpoints[Name]>>,
    attemptUpload: (bytes: Uint8Array | string) => attempt('uploadPhoto', photoForm(bytes)),
    upload: (bytes: Uint8Array) => answerOf('uploadPhoto', photoForm(bytes)) as Promise<Photo>,
  };
}
