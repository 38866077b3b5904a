import type { ReactElement } from 'react';

import { Button, Footnote, Row, SectionHeader, Stack } from '../../../src/components';
import { useAction } from '../../../src/hooks/useAction';
import { useObservable } from '../../../src/hooks/useObservable';
import { useServices } from '../../../src/hooks/useServices';
import { connectToGitHost } from '../../connectToGitHost';
import { DEV_GIT_REPOSITORY_PATH, DEV_GIT_TOKEN } from '../../gitHost/login';
import { MEMBERS } from '../../sampleLedger/household';
import type { SectionProps } from '../sectionProps';

export default function GitHostSection({ onClose }: SectionProps): ReactElement {
  const services = useServices();
  const { remote } = useObservable(services.sync);
  const [origin = ''] = services.configuration.insecureGitOrigins;
  const connect = useAction(async (authorName: string) => {
    await connectToGitHost(services, { origin, authorName });
    onClose();
  });

  return (
    <Stack gap="sm">
      <SectionHeader title="Local git host" />
      <Row>
        {MEMBERS.map((authorName) => (
          <Button
            key={authorName}
            flex={1}
            variant="tinted"
            label={`Connect as ${authorName}`}
            isDisabled={connect.isRunning || remote !== undefined}
            onPress={() => connect.run(authorName)}
          />
        ))}
      </Row>
      <Footnote text={`To connect by hand: ${origin}/${DEV_GIT_REPOSITORY_PATH}, with the token ${DEV_GIT_TOKEN}`} />
    </Stack>
  );
}
