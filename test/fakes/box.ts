import { randomUUID } from 'node:crypto';

import { type AxiosAdapter, AxiosError } from 'axios';

import type { ApiPath, Method, Permission, Schemas, ServerEvents } from '@core/api/types';

import { openSockets } from './socket';

export const BOX_ADDRESS = '192.168.1.20:8443';
export const BOX_FINGERPRINT = 'ab12'.repeat(16);

const COMMITTEE: Permission[] = ['viewHome', 'readContent', 'readKuliah', 'readFinanceSummary'];
const MEDIA: Permission[] = [
  'viewHome',
  'readContent',
  'editContent',
  'readKuliah',
  'readUserNames',
  'listRecordings',
];
const TREASURER: Permission[] = ['viewHome', 'readFinanceSummary', 'editFinance'];
const LIVE: Permission[] = ['viewHome', 'readKuliah', 'broadcast', 'listRecordings'];
const ADMIN: Permission[] = [
  'closeMonth',
  'manageChannel',
  'managePrayer',
  'manageUsers',
  'manageBox',
];
const ROLE_PERMISSIONS = {
  Committee: COMMITTEE,
  Media: MEDIA,
  Treasurer: TREASURER,
  Live: LIVE,
  Admin: [...MEDIA, ...TREASURER, ...LIVE, ...ADMIN],
};

export type JsonObject = Record<string, unknown>;

export interface FakeRequest {
  method: string;
  url: string;
  path: Record<string, string>;
  query: JsonObject;
  body: JsonObject;
}

/** What refuseRequest throws from a handler. */
class FakeBoxError extends Error {
  constructor(
    readonly code: Schemas['ErrorCode'],
    readonly details: JsonObject = {},
  ) {
    super(code);
  }
}

/** An in-memory box behind axios. A route that no test declared answers not_found. */
export class FakeBox {
  isReachable = true;
  fingerprint = BOX_FINGERPRINT;
  session: Schemas['SessionResponse'];
  readonly requests: FakeRequest[] = [];
  private routes: {
    method: string;
    pattern: RegExp;
    handler: (request: FakeRequest) => unknown;
  }[] = [];

  constructor(role: Schemas['Role'] = 'Admin') {
    const now = new Date().toISOString();
    this.session = {
      box: {
        id: 'box',
        version: 1,
        name: 'Surau Al-Ikhlas',
        timeZone: 'Asia/Kuala_Lumpur',
        tvLang: 'ms',
        currency: 'MYR',
      },
      user: { id: 'user', version: 1, createdAt: now, deletedAt: null, displayName: 'Rosli', role },
      deviceId: 'device',
      permissions: ROLE_PERMISSIONS[role],
      certFingerprint: BOX_FINGERPRINT,
      localAddresses: [BOX_ADDRESS],
      relayAddress: null,
      mode: 'local',
      serverTime: now,
    };
    this.addRoute('get', '/session', () => ({
      ...this.session,
      serverTime: new Date().toISOString(),
    }));
    this.addRoute('post', '/join', () => ({ ...this.session, token: 'token' }));
  }

  /** A later route replaces an earlier one. */
  addRoute<M extends Method>(
    method: M,
    path: ApiPath<M>,
    handler: (request: FakeRequest) => unknown,
  ): void {
    const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ method, pattern, handler });
  }

  /** Adds the list, get, create, update, delete and restore routes, and returns the stored rows. */
  addCollection(path: ApiPath<'post'>, initialRows: JsonObject[] = []): JsonObject[] {
    const createRow = (fields: JsonObject) => ({
      id: randomUUID(),
      version: 1,
      createdAt: new Date().toISOString(),
      deletedAt: null,
      ...fields,
    });
    const rows: JsonObject[] = initialRows.map(createRow);
    const findRow = (request: FakeRequest) =>
      rows.find((row) => row.id === request.path.id) ?? refuseRequest('not_found');
    const isListed = (row: JsonObject, { period, deleted = false }: JsonObject) =>
      Boolean(row.deletedAt) === deleted &&
      (!period || Date.parse(String(row.endAt)) <= Date.now() === (period === 'ended'));
    const addRoute = (method: Method, suffix: string, handler: (request: FakeRequest) => unknown) =>
      this.addRoute(method, `${path}${suffix}` as never, handler);

    addRoute('get', '', ({ query }) => ({
      items: rows.filter((row) => isListed(row, query)),
      nextCursor: null,
    }));
    addRoute('post', '', ({ body }) => rows[rows.push(createRow(body)) - 1]);
    addRoute('get', '/{id}', findRow);
    addRoute('put', '/{id}', (request) => {
      const row = findRow(request);
      if (row.version !== request.body.version) refuseRequest('version_conflict');
      return Object.assign(row, request.body, { version: Number(row.version) + 1 });
    });
    addRoute(
      'delete',
      '/{id}',
      (request) => void (findRow(request).deletedAt = new Date().toISOString()),
    );
    addRoute('post', '/{id}/restore', (request) =>
      Object.assign(findRow(request), { deletedAt: null }),
    );
    return rows;
  }

  findRequests(method: Method, url: string): FakeRequest[] {
    return this.requests.filter((request) => request.method === method && request.url === url);
  }

  /** Call it inside act(). */
  emitEvent<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]): void {
    openSockets.forEach((socket) => socket.receive(name, payload));
  }

  /** Call it inside act(). */
  goOffline(): void {
    this.isReachable = false;
    [...openSockets].forEach((socket) => socket.receive('disconnect'));
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const { method = 'get', url = '', params = {}, data } = config;
    const route = this.routes.find((entry) => entry.method === method && entry.pattern.test(url));
    const request = {
      method,
      url,
      path: { ...route?.pattern.exec(url)?.groups },
      query: params,
      body: JSON.parse(data ?? '{}'),
    };
    this.requests.push(request);
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = { config, headers: {}, statusText: '' };
    try {
      const result = route ? await route.handler(request) : refuseRequest('not_found');
      return { ...response, status: 200, data: JSON.stringify(result) };
    } catch (error) {
      if (!(error instanceof FakeBoxError)) throw error;
      const body = { code: error.code, message: error.message, details: error.details };
      throw new AxiosError(error.code, undefined, config, null, {
        ...response,
        status: 400,
        data: body,
      });
    }
  };
}

export function refuseRequest(code: Schemas['ErrorCode'], details?: JsonObject): never {
  throw new FakeBoxError(code, details);
}
