import { readFileSync } from 'node:fs';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import NodeSocket from 'ws';
import { node } from './realServer';

// axios notes the class as it loads.
globalThis.FormData = PhoneFormData;
const { default: axios, AxiosError } = require('axios');

/** Requests whose answers are still on their way. */
export const inFlight = new Set();
/** Every answer so far, as `{ line, status }`. */
export const answers = [];

/** A phone streams each file of a form from its address. */
function bodyOf({ data }) {
  if (!(data instanceof PhoneFormData)) return data ?? undefined;
  const form = new node.FormData();
  for (const { fieldName, uri, name } of data.getParts()) {
    form.append(fieldName, new node.Blob([readFileSync(new node.URL(uri))]), name);
  }
  return form;
}

async function exchange(config) {
  const body = bodyOf(config);
  const headers = config.headers.toJSON();
  const request = new node.Request(axios.getUri(config), { method: config.method.toUpperCase(), body });
  for (const [name, value] of Object.entries(headers)) {
    if (!value.startsWith('multipart/')) request.headers.set(name, value);
  }
  const response = await node.fetch(request);
  const { status } = response;
  answers.push({ line: `${request.method} ${config.url}`, status });
  return { config, status, headers: Object.fromEntries(response.headers), data: await response.text() };
}

// Answers and frames reach the app on its own timers, which the test runs inside `act`.
axios.defaults.adapter = async (config) => {
  const answer = exchange(config);
  inFlight.add(answer);
  const response = await answer.finally(() => inFlight.delete(answer));
  await new Promise((resolve) => setTimeout(resolve));
  if (config.validateStatus(response.status)) return response;
  throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, {}, response);
};

globalThis.WebSocket = class extends NodeSocket {
  emit(event, ...details) {
    if (event !== 'error') setTimeout(() => super.emit(event, ...details));
  }
};
