import http from 'node:http';
import { json, text } from 'node:stream/consumers';

const CONCURRENCY = 4;

export interface FuzzRequest {
  method: string;
  path: string;
  params: Record<string, unknown>;
  query: Record<string, unknown>;
  headers: Record<string, string>;
  /** A Buffer is sent as it is, and any other value as JSON. */
  body?: unknown;
}

/** A lone surrogate becomes its three-byte form, which is not valid UTF-8. */
function encodeUrlValue(value: unknown) {
  const valueText = typeof value === 'object' ? JSON.stringify(value) : String(value);
  return encodeURIComponent(valueText.toWellFormed()).replaceAll('%EF%BF%BD', '%ED%A0%80');
}

/** An array in `query` repeats its key. */
function buildUrl({ path, params, query }: FuzzRequest) {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([key, value]) => [value].flat().map((item) => `${key}=${encodeUrlValue(item)}`));
  return `${path.replaceAll(/:(\w+)/g, (_, name) => encodeUrlValue(params[name]))}?${pairs.join('&')}`;
}

/** Uses node:http, which reuses connections and takes less CPU time than fetch or supertest. */
async function sendRequest(apiUrl: string, request: FuzzRequest) {
  const { method, headers, body } = request;
  const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
    http
      .request(apiUrl + buildUrl(request), { method, headers }, resolve)
      .on('error', reject)
      .end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
  });
  const readBody = response.headers['content-type']?.startsWith('application/json') ? json : text;
  return { request, status: response.statusCode, body: await readBody(response) };
}

export async function sendRequests(apiUrl: string, requests: FuzzRequest[]) {
  const results = [];
  for (let index = 0; index < requests.length; index += CONCURRENCY) {
    const batch = requests.slice(index, index + CONCURRENCY);
    results.push(...(await Promise.all(batch.map((request) => sendRequest(apiUrl, request)))));
  }
  return results;
}
