/** An answer outside 2xx, with the API's reason for it. */
export class Refused extends Error {
  constructor(
    call: string,
    readonly status: number,
    readonly reason: string,
    body: string,
  ) {
    super(`${call} answered ${status}: ${body}`);
  }
}

type Call = <Answer = unknown>(path: string, body?: object) => Promise<Answer>;

/** The REST API as one person sees it. A refusal throws `Refused`. */
export interface Client {
  get: Call;
  post: Call;
  patch: Call;
  /** A `Uint8Array` body is sent as a file; any other as JSON. */
  put: Call;
  delete: Call;
}

export function createClient(serverUrl: string, token?: string): Client {
  const call =
    (method: string): Call =>
    async <Answer>(path: string, body?: object) => {
      const isFile = body instanceof Uint8Array;
      const type = isFile ? 'application/octet-stream' : 'application/json';
      const response = await fetch(serverUrl + path, {
        method,
        headers: {
          ...(token && {authorization: `Bearer ${token}`}),
          ...(body && {'content-type': type}),
        },
        body: isFile ? new Uint8Array(body) : JSON.stringify(body),
      });
      const text = await response.text();
      const answer: unknown = text ? JSON.parse(text) : {};
      if (response.ok) return answer as Answer;
      const {reason} = answer as {reason: string};
      throw new Refused(`${method} ${path}`, response.status, reason, text);
    };
  return {
    get: call('GET'),
    post: call('POST'),
    patch: call('PATCH'),
    put: call('PUT'),
    delete: call('DELETE'),
  };
}
