type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Calls the public API from Node, as one user or as nobody. */
export class ApiClient {
  constructor(
    readonly apiUrl: string,
    readonly token?: string,
  ) {}

  /** Sends body as JSON, or as multipart if it is FormData. Resolves the response at any status. */
  send(method: HttpMethod, path: string, body?: object): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(`${this.apiUrl}${path}`, {
      method,
      headers: {
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  /** Resolves the response's JSON. Rejects unless the status is 2xx. */
  async request<ResponseBody = unknown>(
    method: HttpMethod,
    path: string,
    body?: object,
  ): Promise<ResponseBody> {
    const response = await this.send(method, path, body);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return isJson ? JSON.parse(text) : (undefined as ResponseBody);
  }
}
