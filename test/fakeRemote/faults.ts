import { buildTextResponse, completeExchange, type Exchange, sendResponse } from '../../dev/gitHost/startGitHost';

/** Answers one request in place of the host. */
export type Fault = (exchange: Exchange) => Promise<void>;

function getFirstHalf(bytes: Uint8Array): Uint8Array {
  return bytes.subarray(0, bytes.length >> 1);
}

export function respondWithStatus(statusCode: number, text = '', headers = {}): Fault {
  return async ({ response }) => sendResponse(response, buildTextResponse(statusCode, text, headers));
}

export const showCaptivePortal = respondWithStatus(200, '<h1>Sign in to Wi-Fi</h1>', { 'Content-Type': 'text/html' });

/** The connection breaks after half of the request. */
export const cutRequest: Fault = async ({ requestBody, response, processRequest }) => {
  await processRequest(getFirstHalf(requestBody));
  response.destroy();
};

/** The host completes the request, and the connection breaks before any of the response. */
export const dropResponse: Fault = async ({ requestBody, response, processRequest }) => {
  await processRequest(requestBody);
  response.destroy();
};

/** The host sends half of the response, and keeps the connection open. */
export const stallResponse: Fault = async ({ requestBody, response, processRequest }) => {
  const { statusCode, headers, body } = await processRequest(requestBody);
  await new Promise((resolve) => response.writeHead(statusCode, headers).write(getFirstHalf(body), resolve));
};

/** The connection breaks after half of the response. */
export const cutResponse: Fault = async (exchange) => {
  await stallResponse(exchange);
  exchange.response.destroy();
};

/** The response is valid HTTP with another body, as from a faulty proxy. */
export function replaceResponseBody(transformBody: (body: Uint8Array) => Uint8Array): Fault {
  return async ({ requestBody, response, processRequest }) => {
    const hostResponse = await processRequest(requestBody);
    sendResponse(response, { ...hostResponse, body: transformBody(hostResponse.body) });
  };
}

export const truncateResponse = replaceResponseBody(getFirstHalf);

/** Runs `action` while the request is in flight, then answers it as usual. */
export function runBeforeResponse(action: () => unknown): Fault {
  return async (exchange) => {
    await action();
    await completeExchange(exchange);
  };
}
