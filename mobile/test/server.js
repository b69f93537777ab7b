import { AxiosError } from 'axios';
import { http } from '@/services/api/http';

/** Stands in for the network. `answer` returns `[status, body]`, or nothing to lose the request. */
export function serve(answer) {
  const requests = [];
  http.defaults.adapter = async (config) => {
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const line = `${config.method.toUpperCase()} ${config.url}`;
    const request = { line, query: config.params, headers: config.headers, body };
    requests.push(request);
    const [status, data] = (await answer(request)) ?? [];
    if (!status) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const response = { status, data, config, headers: {} };
    if (status >= 400) throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, {}, response);
    return response;
  };
  return requests;
}

export const refusal = (status, message, fields) => [status, { error: { code: 'refused', message, fields } }];

export const member = (number, changes) => ({
  id: `00000000-0000-4000-8000-00000000000${number}`,
  displayName: `Member ${number}`,
  photoUrl: null,
  demo: false,
  photo: null,
  bio: '',
  profession: '',
  interests: [],
  city: '',
  cityId: null,
  geo: null,
  geoFromDevice: false,
  role: 'member',
  creatorEligible: false,
  discoverable: true,
  admin: false,
  verified: false,
  admission: 'admitted',
  refusalReason: '',
  isBusiness: false,
  website: '',
  phone: '',
  openingHours: '',
  applicationNote: '',
  personalisedAds: true,
  points: 0,
  setupDone: true,
  suggestedName: null,
  suggestedPhotoUrl: null,
  createdAt: '2026-01-01T00:00:00.000Z',
  deletionRequestedAt: null,
  ...changes,
});
