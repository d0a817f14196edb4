import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import debounce from 'lodash/debounce';

import type { Adapters, LocalFile } from '../platform/adapters';
import { createRequiredContext } from '../platform/createRequiredContext';

import { ApiError } from './ApiError';
import { ConnectionMonitor } from './ConnectionMonitor';
import { createHttpClient, REQUEST_TIMEOUT_MS } from './httpClient';
import type { paths } from './schema';
import { TokenManager } from './TokenManager';

type Method = 'get' | 'post' | 'put' | 'delete';

/** The paths of the OpenAPI document that support method `M`. */
type PathOf<M extends Method> = {
  [P in keyof paths]: paths[P] extends Record<M, object> ? P : never;
}[keyof paths];

type JsonContent<Body> = { content: { 'application/json': Body } };

type RequestOptions<Operation> = (Operation extends { parameters: infer Parameters } ? Parameters : never) &
  (Operation extends { requestBody: JsonContent<infer Body> } ? { body: Body } : unknown);

type RequestArguments<Operation> =
  Record<string, never> extends RequestOptions<Operation>
    ? [options?: RequestOptions<Operation>]
    : [options: RequestOptions<Operation>];

type ResponseBody<Operation> = Operation extends { responses: { 200: JsonContent<infer Body> } }
  ? Body
  : void;

interface UntypedOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

export interface UploadOptions {
  path?: Record<string, string>;
  fields?: Record<string, string>;
  file: LocalFile;
  abortController?: AbortController;
  onProgress?(fraction: number): void;
}

/** Authorized requests, with paths, parameters and bodies checked against the OpenAPI document. */
export class ApiClient {
  readonly tokenManager: TokenManager;
  private readonly httpClient: AxiosInstance;
  private readonly connectionMonitor: ConnectionMonitor;

  constructor(
    private readonly adapters: Pick<Adapters, 'apiUrl' | 'tokenStorage' | 'fileTransfer' | 'connectivity'>,
    onSessionExpired: () => void,
  ) {
    this.httpClient = createHttpClient(adapters.apiUrl);
    this.connectionMonitor = new ConnectionMonitor(this.httpClient, adapters.connectivity);
    this.tokenManager = new TokenManager(this.httpClient, adapters.tokenStorage, onSessionExpired);
  }

  request<M extends Method, P extends PathOf<M>>(
    method: M,
    pathTemplate: P,
    ...[options]: RequestArguments<paths[P][M]>
  ): Promise<ResponseBody<paths[P][M]>> {
    const { path, query, body } = (options ?? {}) as UntypedOptions;
    return this.sendRequest({ method, url: fillPath(pathTemplate, path), params: query, data: body });
  }

  /** Times out after `REQUEST_TIMEOUT_MS` without progress; axios's own timeout covers the whole transfer. */
  async uploadFile<P extends PathOf<'post'>>(
    pathTemplate: P,
    { path, fields = {}, file, abortController = new AbortController(), onProgress }: UploadOptions,
  ): Promise<ResponseBody<paths[P]['post']>> {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    await this.adapters.fileTransfer.appendFile(form, 'file', file);
    const abortWhenIdle = debounce(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    abortWhenIdle();
    try {
      return await this.sendRequest({
        method: 'post',
        url: fillPath(pathTemplate, path),
        data: form,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: 0,
        signal: abortController.signal,
        onUploadProgress: event => {
          abortWhenIdle();
          onProgress?.(event.progress ?? 0);
        },
      });
    } finally {
      abortWhenIdle.cancel();
    }
  }

  /** Stores the response of `url`, a path that the API returned, at `storagePath`. */
  downloadFile(url: string, storagePath: string): Promise<void> {
    return this.runMonitored(async accessToken => {
      const headers = getAuthorizationHeaders(accessToken);
      const status = await this.adapters.fileTransfer
        .downloadFile(this.adapters.apiUrl + url, headers, storagePath)
        .catch(() => null);
      if (status !== null && status >= 500) {
        // A download discards the error's body, so this request rejects with its code and reference.
        await this.httpClient.get(url, { headers });
      }
      if (status !== 200) {
        throw new ApiError(status);
      }
    });
  }

  private runMonitored<Result>(sendRequest: (accessToken?: string) => Promise<Result>): Promise<Result> {
    return this.tokenManager.runAuthorized(sendRequest).catch(error => {
      this.connectionMonitor.reportFailure(error);
      throw error;
    });
  }

  private sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    return this.runMonitored(async accessToken => {
      const headers = { ...config.headers, ...getAuthorizationHeaders(accessToken) };
      return (await this.httpClient.request<Body>({ ...config, headers })).data;
    });
  }
}

function fillPath(pathTemplate: string, parameters: Record<string, string> = {}): string {
  return pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(parameters[name])),
  );
}

function getAuthorizationHeaders(accessToken?: string): Record<string, string> {
  return accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
}

export const [ApiClientContext, useApiClient] = createRequiredContext<ApiClient>('ApiClientContext');
