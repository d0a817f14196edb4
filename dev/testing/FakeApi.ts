import axios, { type AxiosRequestConfig } from 'axios';
import MockAdapter from 'axios-mock-adapter';
import isEqual from 'lodash/isEqual';

import type { Application, Schemas, User } from '../../src/api/types';
import { isEditable } from '../../src/drafts/draft';

import { CATALOGUE, createApplication, createUser, DOCUMENT, summarizeApplication } from './fixtures';

type Reply = [status: number, body?: unknown];
type Handler = (request: AxiosRequestConfig) => Reply | Promise<Reply>;

export function createErrorReply(
  status: number,
  code: string,
  extra: Partial<Schemas['ErrorResponse']> = {},
): Reply {
  return [status, { code, message: code, fieldErrors: [], details: {}, correlationId: 'A1B2C3', ...extra }];
}

/** Answers axios in memory, with the account, the catalogue and the draft endpoints. Others answer 404. */
export class FakeApi {
  readonly applications = new Map<string, Application>();
  /** While false, every request fails without a response. */
  isReachable = true;
  private readonly mockAdapter = new MockAdapter(axios);
  private readonly routes: { method: string; pattern: RegExp; handler: Handler }[] = [];

  constructor(public user: User = createUser()) {
    this.mockAdapter.onAny().reply(request => this.handleRequest(request));
    this.addRoute('get', '/catalogue', () => [200, CATALOGUE]);
    this.addAccountRoutes();
    this.addApplicationRoutes();
  }

  /** `*` in `path` matches one segment. The route that is added last wins. Returns its removal function. */
  addRoute(method: string, path: string, handler: Handler): () => void {
    const route = { method, pattern: new RegExp(`^${path.replace(/\*/g, '[^/]+')}$`), handler };
    this.routes.unshift(route);
    return () => this.routes.splice(this.routes.indexOf(route), 1);
  }

  addApplication(overrides: Partial<Application>): Application {
    const application = createApplication(overrides);
    this.applications.set(application.id, application);
    return application;
  }

  listRequests(method: string, pathSuffix: string): AxiosRequestConfig[] {
    return this.mockAdapter.history.filter(
      request => request.method === method && request.url?.endsWith(pathSuffix),
    );
  }

  private async handleRequest(request: AxiosRequestConfig): Promise<Reply> {
    if (!this.isReachable) {
      throw new axios.AxiosError('Network Error', 'ERR_NETWORK');
    }
    const route = this.routes.find(
      ({ method, pattern }) => method === request.method && pattern.test(request.url ?? ''),
    );
    return route?.handler(request) ?? createErrorReply(404, 'not_found');
  }

  private addAccountRoutes(): void {
    const tokens = { accessToken: 'new-access-token', refreshToken: 'new-refresh-token' };
    this.addRoute('post', '/auth/nonce', () => [200, { nonce: 'nonce' }]);
    this.addRoute('post', '/auth/session', () => [200, { ...tokens, user: this.user }]);
    this.addRoute('post', '/auth/refresh', () => [200, tokens]);
    this.addRoute('delete', '/auth/session', () => [204]);
    this.addRoute('get', '/me', () => [200, this.user]);
    this.addRoute('put', '/me/language', ({ data }) => [200, { ...this.user, ...JSON.parse(data) }]);
    this.addRoute('get', '/me/action-counts', () => [200, { returnedCount: 0, awaitingPaymentCount: 0 }]);
  }

  private addApplicationRoutes(): void {
    this.addRoute('get', '/applications', ({ params }) => {
      const applications = [...this.applications.values()].filter(
        ({ status }) => params.filter !== 'drafts' || status === 'draft',
      );
      return [200, { items: applications.map(summarizeApplication), nextCursor: null }];
    });
    this.addRoute('post', '/applications', ({ data }) => {
      const body: Schemas['CreateApplicationRequest'] = JSON.parse(data);
      return [
        200,
        this.applications.get(body.id) ??
          this.addApplication({ ...body, status: 'draft', reference: null, documents: [] }),
      ];
    });
    this.addApplicationRoute('get', '', application => [200, application]);
    this.addApplicationRoute('put', '/values', (application, { data }) => {
      const { values, version }: Schemas['UpdateValuesRequest'] = JSON.parse(data);
      if (!isEditable(application)) {
        return createErrorReply(409, 'invalid_status');
      }
      if (isEqual(values, application.values)) {
        return [200, application];
      }
      return version === application.version
        ? [200, this.addApplication({ ...application, values, version: version + 1 })]
        : createErrorReply(409, 'version_conflict');
    });
    this.addApplicationRoute('post', '/documents', application => {
      if (!isEditable(application)) {
        return createErrorReply(409, 'invalid_status');
      }
      this.addApplication({ ...application, documents: [DOCUMENT] });
      return [200, DOCUMENT];
    });
    this.addApplicationRoute('post', '/submit', application => [
      200,
      this.addApplication({
        ...application,
        status: 'submitted',
        reference: '2027-000001',
        version: application.version + 1,
      }),
    ]);
  }

  private addApplicationRoute(
    method: string,
    pathSuffix: string,
    handler: (application: Application, request: AxiosRequestConfig) => Reply,
  ): void {
    this.addRoute(method, `/applications/*${pathSuffix}`, request => {
      const application = this.applications.get(request.url?.split('/')[2] ?? '');
      return application ? handler(application, request) : createErrorReply(404, 'not_found');
    });
  }
}
