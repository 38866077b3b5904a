import { AppError } from '../errors';
import { detectGitHost, type GitHost, normalizeRemoteUrl } from './remoteUrl';

export interface HostPages {
  newRepositoryUrl: string;
  newTokenUrl: string;
}

/** Each page is relative to the host's origin. */
const PAGES: Record<GitHost, { publicOrigin: string; newRepository: string; newToken: string }> = {
  github: {
    publicOrigin: 'https://github.com',
    newRepository: '/new',
    newToken: '/settings/personal-access-tokens/new',
  },
  gitlab: {
    publicOrigin: 'https://gitlab.com',
    newRepository: '/projects/new',
    newToken: '/-/user_settings/personal_access_tokens',
  },
  gitea: { publicOrigin: 'https://gitea.com', newRepository: '/repo/create', newToken: '/user/settings/applications' },
  bitbucket: {
    publicOrigin: 'https://bitbucket.org',
    newRepository: '/repo/create',
    newToken: '/manage-profile/security/api-tokens',
  },
};

/** Bitbucket's tokens belong to the Atlassian account. */
const BITBUCKET_TOKEN_ORIGIN = 'https://id.atlassian.com';

/** Like `normalizeRemoteUrl`, for text that is still being typed: an unusable address gives undefined. */
export function findRemoteUrl(text: string, insecureOrigins?: readonly string[]): string | undefined {
  try {
    return normalizeRemoteUrl(text, insecureOrigins);
  } catch (error) {
    if (error instanceof AppError) return undefined;
    throw error;
  }
}

/** Returns the pages on the server that `urlText` names, or on the public one if it names none or another host. */
export function getHostPages(host: GitHost, urlText: string): HostPages {
  const { publicOrigin, newRepository, newToken } = PAGES[host];
  const url = (detectGitHost(urlText) ?? host) === host ? findRemoteUrl(urlText) : undefined;
  const origin = url?.split('/', 3).join('/') ?? publicOrigin;
  return {
    newRepositoryUrl: origin + newRepository,
    newTokenUrl: (host === 'bitbucket' ? BITBUCKET_TOKEN_ORIGIN : origin) + newToken,
  };
}
