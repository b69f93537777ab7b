import { API_PREFIX } from '@marketplace/contract';
import axios from 'axios';
import { serverUrl } from '@/shared/serverUrl';

const TIMEOUT_MS = 15_000;

export const http = axios.create({
  baseURL: serverUrl(API_PREFIX),
  timeout: TIMEOUT_MS,
  paramsSerializer: { indexes: null },
});
