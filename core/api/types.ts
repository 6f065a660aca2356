import type { components, paths } from './generated/schema';

export type Schemas = components['schemas'];
export type Language = Schemas['Language'];
export type EntityName = Schemas['EntityName'];
export type Permission = Schemas['Permission'];
export type ServerEvents = Schemas['ServerEvents'];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that accept the HTTP method M. */
export type ApiPath<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type Operation<M extends Method, P> = P extends keyof paths ? paths[P][M] : never;
type JsonContent<T> = T extends { content: { 'application/json': infer Body } } ? Body : undefined;

export type ResponseBody<M extends Method, P> =
  Operation<M, P> extends { responses: infer Responses }
    ? JsonContent<Responses[Exclude<keyof Responses, 'default'>]>
    : never;

export type RequestBody<M extends Method, P> =
  Operation<M, P> extends { requestBody: infer Body } ? JsonContent<Body> : undefined;

/** The `path` and `query` parameters and the JSON `body` of an operation. */
export type RequestOptions<M extends Method, P> = (Operation<M, P> extends {
  parameters: infer Parameters;
}
  ? Omit<Parameters, 'header' | 'cookie'>
  : never) &
  (RequestBody<M, P> extends undefined ? { body?: undefined } : { body: RequestBody<M, P> });

/** The listener map for a typed socket.io-client Socket. */
export type ServerEventListeners = {
  [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void;
};
