import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { type CommunityFood, installIdSchema, type Product, submissionSchema } from '@mewtrition/contract';
import { sampleCommunityFoods, sampleProducts } from '@mewtrition/dev/server/sampleProducts';

import { type LoopbackServer, startLoopbackServer } from './loopbackServer';

interface RecordedRequest {
  method: string;
  /** Includes the query string. */
  path: string;
  headers: IncomingHttpHeaders;
  /** The raw text, which is empty for a request without a body. */
  body: string;
}

type Fault =
  /** Responds with `status` and an error body. */
  | { type: 'fail'; status: number }
  /** Closes the connection without a response. */
  | { type: 'drop' }
  /** Responds normally after `delayMs` of real time. */
  | { type: 'delay'; delayMs: number }
  /** Responds normally once `until` resolves. */
  | { type: 'hold'; until: Promise<unknown> }
  /** Sends the headers and half of the body, and never the rest. A response without a body is never sent. */
  | { type: 'stall' };

/** Assign to `products`, `communityFoods` or `fault` to change the responses to later requests. */
export interface FakeServer extends LoopbackServer {
  readonly requests: RecordedRequest[];
  products: Product[];
  communityFoods: CommunityFood[];
  fault: Fault | null;
}

interface Reply {
  status: number;
  json?: unknown;
}

const PRODUCTS = sampleProducts.map((product) =>
  product.barcode === '4901234567894' ? { ...product, imageUrl: 'https://example.test/i/1.jpg' } : product,
);

/** Starts an in-memory implementation of the backend's API on an ephemeral port. */
export async function startFakeServer(): Promise<FakeServer> {
  const fakeServer: FakeServer = {
    ...(await startLoopbackServer((message, response) => handleRequest(fakeServer, message, response))),
    requests: [],
    products: [...PRODUCTS],
    communityFoods: [...sampleCommunityFoods],
    fault: null,
  };
  return fakeServer;
}

function handleRequest(fakeServer: FakeServer, message: IncomingMessage, response: ServerResponse): void {
  const request = { method: message.method ?? '', path: message.url ?? '', headers: message.headers, body: '' };
  message.setEncoding('utf8').on('data', (chunk: string) => {
    request.body += chunk;
  });
  message.on('end', () => {
    fakeServer.requests.push(request);
    sendWithFault(response, buildReply(fakeServer, request), fakeServer.fault);
  });
}

function buildReply({ products, communityFoods }: FakeServer, { method, path, body }: RecordedRequest): Reply {
  const lastSegment = path.slice(path.lastIndexOf('/') + 1);
  switch (`${method} ${path}`) {
    case `GET /v1/product/${lastSegment}`: {
      const product = products.find(({ barcode }) => barcode === lastSegment);
      return product ? { status: 200, json: product } : buildErrorReply(404, 'product_not_found');
    }
    case 'GET /v1/community/top':
      return { status: 200, json: communityFoods };
    case 'POST /v1/community/submit':
      return isValidSubmission(body) ? { status: 204 } : buildErrorReply(400, 'invalid_request');
    case `DELETE /v1/community/${lastSegment}`:
      return installIdSchema.safeParse(lastSegment).success ? { status: 204 } : buildErrorReply(400, 'invalid_request');
    default:
      return buildErrorReply(404, 'route_not_found');
  }
}

function buildErrorReply(status: number, error: string): Reply {
  return { status, json: { error, message: `The fake server responded with status ${status}` } };
}

function isValidSubmission(body: string): boolean {
  try {
    return submissionSchema.safeParse(JSON.parse(body)).success;
  } catch {
    return false;
  }
}

function sendWithFault(response: ServerResponse, reply: Reply, fault: Fault | null): void {
  switch (fault?.type) {
    case 'fail':
      sendReply(response, buildErrorReply(fault.status, 'simulated_failure'));
      break;
    case 'drop':
      response.destroy();
      break;
    case 'delay':
      void sleep(fault.delayMs, undefined, { ref: false }).then(() => sendReply(response, reply));
      break;
    case 'hold':
      void fault.until.then(() => sendReply(response, reply));
      break;
    case 'stall':
      sendPartialReply(response, reply);
      break;
    default:
      sendReply(response, reply);
  }
}

function sendReply(response: ServerResponse, { status, json }: Reply): void {
  writeHeaders(response, status).end(JSON.stringify(json));
}

function sendPartialReply(response: ServerResponse, { status, json }: Reply): void {
  if (json !== undefined) {
    const body = JSON.stringify(json);
    writeHeaders(response, status).write(body.slice(0, body.length / 2));
  }
}

function writeHeaders(response: ServerResponse, status: number): ServerResponse {
  // Without keep-alive, the HTTP client leaves no open socket or timer after a test.
  return response.writeHead(status, { 'Content-Type': 'application/json', Connection: 'close' });
}
