import axios, { type AxiosRequestConfig } from 'axios';
import { REQUEST_TIMEOUT_MS, type Schemas } from './Api';
import { ApiError, ApiUnreachableError } from './apiErrors';

/** Resolves with the body of a 2xx response, provided that it has all of `requiredFields`. */
type HttpTransport = <Body>(
  config: AxiosRequestConfig,
  requiredFields: (keyof Body)[],
) => Promise<Body>;

function hasFields<Body>(data: unknown, fields: (keyof Body)[]): data is Body {
  return (
    typeof data === 'object' &&
    data !== null &&
    fields.every(field => field in data)
  );
}

function isErrorResponse(data: unknown): data is Schemas['ErrorResponse'] {
  return (
    hasFields<{ error: unknown }>(data, ['error']) &&
    hasFields<Schemas['ErrorDetail']>(data.error, ['code', 'message'])
  );
}

export function createHttpTransport(
  apiUrl: string,
  getAccessToken?: () => string | null,
): HttpTransport {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });
  client.interceptors.request.use(config => {
    const accessToken = getAccessToken?.();
    if (accessToken) {
      config.headers.setAuthorization(`Bearer ${accessToken}`);
    }
    return config;
  });

  return async (config, requiredFields) => {
    const endpoint = `${config.method} ${config.url}`;
    const { status, data } = await client
      .request<unknown>(config)
      .catch((error: unknown) => {
        // The axios error is not kept as a cause, because it holds the request's password or token.
        throw new ApiUnreachableError(`${endpoint} got no response: ${error}`);
      });
    if (status >= 200 && status < 300 && hasFields(data, requiredFields)) {
      return data;
    }
    if (isErrorResponse(data)) {
      throw new ApiError(status, data.error.code, data.error.message);
    }
    throw new ApiUnreachableError(
      `${endpoint} got status ${status} with a body that is not the API's`,
    );
  };
}
