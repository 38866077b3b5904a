import type { ReactElement } from 'react';

import { ListRow } from '../../components';
import type { RemoteLocation } from '../../domain/sync/status';
import { HUES } from '../../theme';
import { getRemoteLabels } from './syncStatusLabels';

export function RemoteRow({ remote }: { remote: RemoteLocation }): ReactElement {
  const { host, name } = getRemoteLabels(remote);
  return (
    <ListRow tile={{ icon: 'git-branch', color: HUES.blue }} title={name} subtitle={`${host} · ${remote.branch}`} />
  );
}
