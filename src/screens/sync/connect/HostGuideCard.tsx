import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Footnote, ListRow, Row, RowCard, SegmentedControl, Sheet, Stack, Text } from '../../../components';
import { getHostPages } from '../../../domain/sync/hostPages';
import { detectGitHost, GIT_HOSTS, type GitHost } from '../../../domain/sync/remoteUrl';
import { useAction } from '../../../hooks/useAction';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useServices } from '../../../hooks/useServices';
import { createThemedStyles, HUES, RADII, SPACING } from '../../../theme';

const HOST_NAMES: Record<GitHost, string> = {
  github: 'GitHub',
  gitlab: 'GitLab',
  gitea: 'Gitea',
  bitbucket: 'Bitbucket',
};

interface HostGuideProps {
  /** The repository's address as typed, which selects the host. */
  urlText: string;
  /** `token` leaves out creating the repository. */
  goal: 'connection' | 'token';
}

interface Step {
  title: string;
  text: string;
  link?: { label: string; url: string };
}

function StepRow({ stepNumber, step: { title, text, link } }: { stepNumber: number; step: Step }): ReactElement {
  const styles = useStyles();
  const openLink = useAction(useServices().system.openUrl);
  return (
    <Row gap="md" align="flex-start">
      <View style={styles.stepNumber}>
        <Text variant="label" color="onAccent">
          {stepNumber}
        </Text>
      </View>
      <Stack gap="xs" flex={1} align="flex-start">
        <Text variant="section">{title}</Text>
        <Text color="secondaryText">{text}</Text>
        {link && (
          <Chip tone="accent" label={link.label} trailingIcon="open-outline" onPress={() => openLink.run(link.url)} />
        )}
      </Stack>
    </Row>
  );
}

function HostGuide({ urlText, goal }: HostGuideProps): ReactElement {
  const { t } = useTranslation();
  const [host, setHost] = useState(detectGitHost(urlText) ?? 'github');
  const { newRepositoryUrl, newTokenUrl } = getHostPages(host, urlText);
  const repositoryStep = {
    title: t('sync.guide.createRepository'),
    text: t(`sync.guide.hosts.${host}.repository`),
    link: { label: t('sync.guide.repositoryLink', { host: HOST_NAMES[host] }), url: newRepositoryUrl },
  };
  const tokenStep = {
    title: t('sync.guide.createToken'),
    text: t(`sync.guide.hosts.${host}.token`),
    link: { label: t('sync.guide.tokenLink', { host: HOST_NAMES[host] }), url: newTokenUrl },
  };
  const pasteStep = { title: t('sync.guide.paste'), text: t(`sync.guide.${goal}.paste`) };
  const steps: Step[] = goal === 'token' ? [tokenStep, pasteStep] : [repositoryStep, tokenStep, pasteStep];

  return (
    <Stack gap="lg">
      <SegmentedControl<GitHost>
        label={t('sync.guide.host')}
        options={GIT_HOSTS.map((value) => ({ value, label: HOST_NAMES[value] }))}
        value={host}
        onChange={setHost}
      />
      {steps.map((step, index) => (
        <StepRow key={step.title} stepNumber={index + 1} step={step} />
      ))}
      <Footnote icon="people-outline" text={t('sync.guide.sharing')} />
    </Stack>
  );
}

/** Opens the steps to follow on the git host. */
export function HostGuideCard({ urlText, goal }: HostGuideProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useDisclosure();
  const host = detectGitHost(urlText);
  const title = t(`sync.guide.${goal}.title`);
  return (
    <>
      <RowCard>
        <ListRow
          tile={{ icon: 'help-buoy', color: HUES.teal }}
          title={title}
          subtitle={host ? t('sync.guide.stepsFor', { host: HOST_NAMES[host] }) : t('sync.guide.stepsForAny')}
          hasChevron
          onPress={openSheet}
        />
      </RowCard>
      <Sheet {...sheetProps} title={title}>
        <HostGuide urlText={urlText} goal={goal} />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepNumber: {
    minWidth: SPACING.xxl,
    minHeight: SPACING.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
  },
}));
