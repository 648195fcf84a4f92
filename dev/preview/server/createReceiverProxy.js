import { get as sendGetRequest } from 'node:http'
import { pipeline } from 'node:stream'

import { PROXY_ERROR_HEADER } from '../routes'
import { isProxyRequestAllowed } from './requestPolicy'

function sendProxyError(response, statusCode, cause) {
  if (response.headersSent) response.destroy()
  else response.writeHead(statusCode, { [PROXY_ERROR_HEADER]: cause }).end()
}

/**
 * Middleware that forwards a request to its `url` parameter, because most receivers send no CORS
 * header. It follows no redirect and passes on no header except the content encoding.
 */
export function createReceiverProxy(receiverHost) {
  return function forwardRequest(request, response) {
    const targetUrl = new URL(request.url, 'http://localhost').searchParams.get('url')
    if (!isProxyRequestAllowed(request, targetUrl, receiverHost)) {
      sendProxyError(response, 403, 'refused')
      return
    }

    const targetRequest = sendGetRequest(targetUrl, { agent: false }, (targetResponse) => {
      response.writeHead(targetResponse.statusCode, {
        'Cache-Control': 'no-store',
        'Content-Encoding': targetResponse.headers['content-encoding'] ?? 'identity',
        'Content-Type': 'text/plain; charset=utf-8'
      })
      pipeline(targetResponse, response, () => targetRequest.destroy())
    })
    targetRequest.on('error', () => sendProxyError(response, 502, 'unreachable'))
    response.on('close', () => targetRequest.destroy())
  }
}
