import { http, HttpResponse } from 'msw'

/** An msw handler that answers for `address` (`host:port`) from a `createMockReceiver` result. */
export function createMswHandler(address, receiver) {
  return http.get(`http://${address}/*`, async ({ request }) => {
    const result = await receiver.handleRequest(new URL(request.url).pathname)
    return result ? new HttpResponse(result.body, { status: result.status }) : HttpResponse.error()
  })
}
