import { AppError } from '../errors';

export const GIT_HOSTS = ['github', 'gitlab', 'gitea', 'bitbucket'] as const;
export type GitHost = (typeof GIT_HOSTS)[number];

const MAX_URL_LENGTH = 2_000;
const URL_WITH_SCHEME = /^(https?|ssh|git|git\+ssh):\/\/(?:[^/]*@)?([\w.-]+|\[[\da-f:]+\])(?::(\d+))?(?:\/(.*))?$/i;
/** `git@host:owner/name.git`. */
const SCP_ADDRESS = /^[^/@:]+@([\w.-]+):(.+)$/;

const HOST_PATTERNS: Record<GitHost, RegExp> = {
  github: /(^|\.)github\./,
  gitlab: /(^|\.)gitlab\./,
  gitea: /(^|\.)(gitea|forgejo|codeberg)\./,
  bitbucket: /(^|\.)bitbucket\./,
};

/** On these hosts a repository is always `owner/name`, and any further segment names a web page. */
const TWO_SEGMENT_HOSTNAMES = ['github.com', 'bitbucket.org', 'codeberg.org', 'gitea.com'];
const HOSTNAME_ALIAS = /^(?:www|ssh|altssh)\.(github\.com|gitlab\.com|bitbucket\.org)$/;
/** Splits `owner/name` from the web page that follows it, on GitLab, Gitea and GitHub Enterprise. */
const WEB_PAGE_PATH = /^([^/]+\/.+?)\/(?:-|src\/(?:branch|commit|tag)|commits\/branch|tree|blob)\/.*$/;

function addScheme(address: string): string {
  if (/^[\w+]+:\/\//.test(address)) return address;
  return SCP_ADDRESS.test(address) ? address.replace(SCP_ADDRESS, 'ssh://$1/$2') : `https://${address}`;
}

function getRepositoryPath(hostname: string, path: string): string {
  const segments = path.split('/').filter(Boolean);
  const isTwoSegmentHost = TWO_SEGMENT_HOSTNAMES.includes(hostname);
  if (segments.length < (isTwoSegmentHost ? 2 : 1) || segments.some((segment) => /^\.\.?$/.test(segment))) {
    throw new AppError('sync.urlInvalid');
  }
  const repositoryPath = isTwoSegmentHost
    ? segments.slice(0, 2).join('/')
    : segments.join('/').replace(WEB_PAGE_PATH, '$1');
  // GitLab needs the suffix, and every other host accepts it except Azure DevOps, whose paths hold `_git`.
  return repositoryPath.endsWith('.git') || segments.includes('_git') ? repositoryPath : `${repositoryPath}.git`;
}

/**
 * Converts a pasted clone command, SSH address or web page address to the repository's HTTPS URL, without any
 * credentials. HTTP is kept only for `insecureOrigins`.
 *
 * @throws AppError `sync.urlInvalid` or `sync.urlInsecure`
 */
export function normalizeRemoteUrl(text: string, insecureOrigins: readonly string[] = []): string {
  if (text.length > MAX_URL_LENGTH) throw new AppError('sync.urlInvalid');
  const address = text.trim().replace(/^git clone\s+|[?#].*$/g, '');
  const [, rawScheme, rawHostname, port, path = ''] = URL_WITH_SCHEME.exec(addScheme(address)) ?? [];
  if (!rawScheme || !rawHostname || /[\s\\]/.test(address)) throw new AppError('sync.urlInvalid');

  const scheme = rawScheme.toLowerCase();
  const hostname = rawHostname.toLowerCase().replace(HOSTNAME_ALIAS, '$1');
  // An SSH port says nothing about the HTTPS port.
  const host = port && scheme.startsWith('http') ? `${hostname}:${port}` : hostname;
  const origin = `${scheme === 'http' ? 'http' : 'https'}://${host}`;
  if (scheme === 'http' && !insecureOrigins.includes(origin)) throw new AppError('sync.urlInsecure');
  return `${origin}/${getRepositoryPath(hostname, path)}`;
}

/** Guesses the kind of host from the hostname of any address that `normalizeRemoteUrl` reads. Never throws. */
export function detectGitHost(text: string): GitHost | undefined {
  const hostname = URL_WITH_SCHEME.exec(addScheme(text.trim().slice(0, MAX_URL_LENGTH)))?.[2]?.toLowerCase() ?? '';
  return GIT_HOSTS.find((host) => HOST_PATTERNS[host].test(hostname));
}

/** Returns the HTTP Basic username that the host expects beside `token`. Gitea ignores it. */
export function getDefaultUsername(url: string, token: string): string {
  const host = detectGitHost(url);
  if (host === 'gitlab') return 'oauth2';
  // An Atlassian API token starts with ATAT, and a repository access token with ATCT.
  if (host === 'bitbucket') return token.startsWith('ATAT') ? 'x-bitbucket-api-token-auth' : 'x-token-auth';
  return 'x-access-token';
}
