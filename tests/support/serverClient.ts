export interface Answer<Body = any> {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, and otherwise a Buffer. */
  body: Body;
}

type HeaderMap = Record<string, string>;

export interface ServerClient {
  accessToken: string | undefined;
  /** Sends a string, bytes or a form as they are, and anything else as JSON. */
  request: (method: string, path: string, body?: unknown, headers?: HeaderMap) => Promise<Answer>;
  get: (path: string, headers?: HeaderMap) => Promise<Answer>;
  post: (path: string, body?: unknown, headers?: HeaderMap) => Promise<Answer>;
  delete: (path: string, body?: unknown) => Promise<Answer>;
}

export function createClient(baseUrl: string, accessToken?: string): ServerClient {
  const request: ServerClient['request'] = async (method, path, body, headers) => {
    const raw =
      body === undefined ||
      typeof body === 'string' ||
      body instanceof FormData ||
      body instanceof Uint8Array;
    const response = await fetch(baseUrl + path, {
      method,
      body: raw ? (body as RequestInit['body']) : JSON.stringify(body),
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(!raw && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  };
  return {
    accessToken,
    request,
    get: (path, headers) => request('GET', path, undefined, headers),
    post: (path, body, headers) => request('POST', path, body, headers),
    delete: (path, body) => request('DELETE', path, body),
  };
}
