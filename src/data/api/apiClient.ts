import { Mutex } from 'async-mutex';
import axios, { type AxiosRequestConfig } from 'axios';

import type { PlatformAdapters } from '../../domain/platform/adapters';
import type { components } from './schema';

export type ApiSchemas = components['schemas'];
type Install = ApiSchemas['InstallCredentials'];

const DEFAULT_TIMEOUT_MS = 15_000;
const INSTALL_KEY = 'install';

/** `code` is the server's error code, or `offline`, `timeout` or `unreachable` if the server gave none. */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number | undefined;
  readonly details: ApiSchemas['Error']['details'];

  constructor(code: string, status?: number, details?: ApiSchemas['Error']['details']) {
    super(`The server request failed with code ${code} and status ${status ?? 'none'}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

/** Calls the Counterfoil server. Every request rejects with an `ApiError`, which never holds the token or the body. */
export interface ApiClient {
  /** Sends no credentials. */
  sendRequest<Body>(config: AxiosRequestConfig): Promise<Body>;
  /** Sends the install's token. If the server no longer knows the install, registers a new one and retries. */
  sendInstallRequest<Body>(config: AxiosRequestConfig): Promise<Body>;
  findInstall(): Promise<Install | undefined>;
  /** Registers an anonymous install when first needed. */
  getInstall(): Promise<Install>;
  /** Erases what the server stores about this install. */
  deleteInstall(): Promise<void>;
}

function toApiError(error: unknown): unknown {
  if (!axios.isAxiosError<Partial<ApiSchemas['Error']> | null>(error)) return error;
  const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
  const body = error.response?.data;
  return new ApiError(body?.code ?? (isTimeout ? 'timeout' : 'unreachable'), error.response?.status, body?.details);
}

function isUnknownInstall(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401 && error.code !== 'unreachable';
}

export function createApiClient({
  configuration,
  network,
  secureStore,
}: Pick<PlatformAdapters, 'configuration' | 'network' | 'secureStore'>): ApiClient {
  const http = axios.create({ baseURL: configuration.serverUrl, timeout: DEFAULT_TIMEOUT_MS });
  const registrationMutex = new Mutex();

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    if (!network.getState().isOnline) throw new ApiError('offline');
    try {
      return (await http.request<Body>(config)).data;
    } catch (error) {
      throw toApiError(error);
    }
  }

  function sendWithToken<Body>({ token }: Install, config: AxiosRequestConfig): Promise<Body> {
    return sendRequest({ ...config, headers: { ...config.headers, Authorization: `Bearer ${token}` } });
  }

  async function findInstall(): Promise<Install | undefined> {
    const text = await secureStore.getItem(INSTALL_KEY);
    return text ? (JSON.parse(text) as Install) : undefined;
  }

  function getInstall(rejectedInstall?: Install): Promise<Install> {
    return registrationMutex.runExclusive(async () => {
      const storedInstall = await findInstall();
      if (storedInstall && storedInstall.id !== rejectedInstall?.id) return storedInstall;
      const install = await sendRequest<Install>({
        method: 'POST',
        url: '/installs',
        validateStatus: (status) => status === 201,
      });
      await secureStore.setItem(INSTALL_KEY, JSON.stringify(install));
      return install;
    });
  }

  return {
    sendRequest,
    findInstall,
    getInstall: () => getInstall(),
    async sendInstallRequest(config) {
      const install = await getInstall();
      try {
        return await sendWithToken(install, config);
      } catch (error) {
        if (!isUnknownInstall(error)) throw error;
        return sendWithToken(await getInstall(install), config);
      }
    },
    async deleteInstall() {
      const install = await findInstall();
      try {
        if (install) await sendWithToken(install, { method: 'DELETE', url: '/installs/me' });
      } catch (error) {
        if (!isUnknownInstall(error)) throw error;
      }
      await secureStore.removeItem(INSTALL_KEY);
    },
  };
}
