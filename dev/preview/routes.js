// Paths that the preview server handles and the pages request.

export const PROXY_PATH = '/receiver-proxy'
export const MOCK_RECEIVERS_PATH = '/mock-receivers'
export const GENERATED_ASSETS_PATH = '/generated'

/** Response header with which the proxy reports that no response of the receiver follows. */
export const PROXY_ERROR_HEADER = 'x-proxy-error'
