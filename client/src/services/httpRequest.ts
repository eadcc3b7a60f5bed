import type { z } from 'zod';

export const REQUEST_TIMEOUT_MS = 8000;

export type RequestResult<Value> =
  | { kind: 'success'; value: Value }
  | { kind: 'offline' }
  | { kind: 'timeout' }
  | { kind: 'httpError'; status: number }
  | { kind: 'invalidResponse' };

/** Resolves to the response body, and never rejects. The timeout includes reading the body. */
export function requestText(url: string, init: RequestInit): Promise<RequestResult<string>> {
  const controller = new AbortController();
  return new Promise((resolve) => {
    // Aborting is not enough: on Android, expo/fetch never settles text() once the body is aborted or fails.
    const timer = setTimeout(() => {
      resolve({ kind: 'timeout' });
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
    void fetchText(url, { ...init, signal: controller.signal }).then((result) => {
      clearTimeout(timer);
      resolve(result);
    });
  });
}

async function fetchText(url: string, init: RequestInit): Promise<RequestResult<string>> {
  try {
    // A cookie could link lookups to the installId.
    const response = await fetch(url, { ...init, credentials: 'omit' });
    const text = await response.text();
    return response.ok ? { kind: 'success', value: text } : { kind: 'httpError', status: response.status };
  } catch {
    return { kind: 'offline' };
  }
}

export function parseJsonResult<Value>(result: RequestResult<string>, schema: z.ZodType<Value>): RequestResult<Value> {
  if (result.kind !== 'success') return result;
  try {
    return { kind: 'success', value: schema.parse(JSON.parse(result.value)) };
  } catch {
    return { kind: 'invalidResponse' };
  }
}
