import type { AppConfiguration } from '../src/domain/platform/device';

export const DEV_SERVER_PORT = 5050;
export const DEV_GIT_HOST_PORT = 5051;

/** `hostname` is the name under which the device reaches the machine that runs `npm run dev`. */
export function buildDevAddresses(hostname: string): Pick<AppConfiguration, 'serverUrl' | 'insecureGitOrigins'> {
  return {
    serverUrl: `http://${hostname}:${DEV_SERVER_PORT}`,
    insecureGitOrigins: [`http://${hostname}:${DEV_GIT_HOST_PORT}`],
  };
}
