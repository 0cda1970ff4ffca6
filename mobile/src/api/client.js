import { create } from 'axios';
import { SERVER_URL } from '../device/address';

const UNREACHABLE = "We couldn't reach the club. Check your connection.";

export class ApiError extends Error {
  constructor({ status, data } = {}) {
    super(data?.message ?? UNREACHABLE);
    this.status = status;
    this.fields = data?.fields ?? {};
    /** True when the server may or may not have acted, and a retry makes sense. */
    this.isOutage = !status || status >= 500;
  }
}

export const http = create({
  baseURL: SERVER_URL,
  timeout: 20_000,
  paramsSerializer: { indexes: null },
});

/** The club's own 503 counts as an answer, as it can still say what is wrong. A proxy's does not. */
export const clubAnswers = () =>
  create(http.defaults)
    .get('/health', { timeout: 8000 })
    .then(
      () => true,
      ({ response }) => Boolean(response?.data?.message),
    );

/** Sends the current token with each call, and reports when it is refused or the club is silent. */
export function authoriseWith({ currentToken, onRefused, onOutage }) {
  http.interceptors.request.use((request) => {
    request.headers.Authorization =
      currentToken() && `Bearer ${currentToken()}`;
    return request;
  });
  http.interceptors.response.use(
    ({ data }) => data,
    ({ response, config }) => {
      const error = new ApiError(response);
      const token = config?.headers.Authorization?.replace('Bearer ', '');
      if (error.status === 401 && token) onRefused(token, error.message);
      if (error.isOutage) onOutage();
      throw error;
    },
  );
}

/** Tells `watch` of each write as it leaves: its method and path, and the promise of its reply. */
export function watchWrites(watch) {
  for (const method of ['post', 'put', 'patch', 'delete']) {
    const send = http[method];
    http[method] = (path, ...rest) => {
      const reply = send(path, ...rest);
      watch(`${method.toUpperCase()} ${path}`, reply);
      return reply;
    };
  }
}

/** Every item of a list, up to `most`. */
export async function readAll({ queryKey: [path, params] }, most) {
  const items = [];
  let cursor;
  do {
    const page = await http.get(path, {
      params: { ...params, cursor, limit: 100 },
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor && items.length < most);
  return items;
}

/** Sends `{ ids }` in as many requests as it takes, and gives their replies. */
export async function inBatches(ids, size, send) {
  const replies = [];
  for (let start = 0; start < ids.length; start += size)
    replies.push(await send({ ids: ids.slice(start, start + size) }));
  return replies;
}

/** Sends `part` as the multipart field `file`, with any `fields` beside it. */
export function postFile(intent, path, part, { fields = {}, ...options } = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    if (value !== undefined) form.append(name, String(value));
  form.append('file', part);
  return intent.post(path, form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: 180_000,
    ...options,
  });
}

export const getFile = (path, params) =>
  http.get(path, { params, responseType: 'arraybuffer', timeout: 180_000 });

/** Names a GET for `useQuery` or `usePages`. */
export const source = (path, params) => ({ queryKey: [path, params ?? {}] });
