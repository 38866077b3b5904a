import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardItem,
  EmptyState,
  Footnote,
  Header,
  ListRow,
  ListScreen,
  Screen,
  ScreenIntroduction,
  Stack,
} from '../../../components';
import type { Conflict, ConflictChoice } from '../../../domain/sync/conflicts';
import { useAction } from '../../../hooks/useAction';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useCommitToast } from '../../../hooks/useCommitToast';
import { useServices } from '../../../hooks/useServices';
import type { ScreenProps } from '../../../navigation/routeParams';
import { useRecordDisplay } from '../../records/useRecordDisplay';
import { getConflictCause, getConflictLabels } from './describeConflict';
import { useConflicts } from './useConflicts';
import { VersionCard } from './VersionCard';

function ConflictComparison({ conflict, header }: { conflict: Conflict; header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const navigation = useNavigation();
  const { sync } = useServices();
  const showCommitToast = useCommitToast();
  const { title, detail } = getConflictLabels(conflict, useRecordDisplay());
  const resolve = useAction(async (choice: ConflictChoice) => {
    await sync.resolveConflict(conflict, choice);
    closeScreen();
    showCommitToast(t('sync.conflicts.settled', { title }), undefined);
  });

  const footer = conflict.combinedRecord && (
    <Button
      label={t('sync.conflicts.choices.keepBoth')}
      isDisabled={resolve.isRunning}
      onPress={() => resolve.run('both')}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <ScreenIntroduction
        title={`${title} · ${detail}`}
        message={t(`sync.conflicts.causes.${getConflictCause(conflict)}.message`)}
      />
      <VersionCard conflict={conflict} side="mine" isDisabled={resolve.isRunning} onChoose={resolve.run} />
      <VersionCard conflict={conflict} side="theirs" isDisabled={resolve.isRunning} onChoose={resolve.run} />
      {!!conflict.invalidFilePath && (
        <Button variant="plain" label={t('sync.issues.open')} onPress={() => navigation.navigate('SyncIssues')} />
      )}
    </Screen>
  );
}

/** Compares the versions of the requested conflict or the only one, and otherwise lists them all. */
export function ConflictsScreen({ navigation, route }: ScreenProps<'Conflicts'>): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const display = useRecordDisplay();
  const allConflicts = useConflicts();
  const conflicts = allConflicts.filter(({ id }) => !route.params || id === route.params.id);
  const [firstConflict] = conflicts;

  if (!firstConflict) {
    return (
      <Screen header={<Header title={t('sync.conflicts.rowTitle')} />}>
        <EmptyState
          icon="checkmark"
          tone="positive"
          title={t('sync.conflicts.none.title')}
          message={t('sync.conflicts.none.message')}
          action={{ label: t('common.actions.done'), onPress: closeScreen }}
        />
      </Screen>
    );
  }

  const header = <Header title={t('sync.conflicts.title', { count: allConflicts.length })} />;
  if (conflicts.length === 1) return <ConflictComparison conflict={firstConflict} header={header} />;
  return (
    <ListScreen
      header={header}
      data={conflicts}
      keyExtractor={({ kind, id }) => `${kind}/${id}`}
      renderItem={({ item: conflict, index }) => {
        const { title, detail, tile } = getConflictLabels(conflict, display);
        return (
          <CardItem isFirst={index === 0} isLast={index === conflicts.length - 1}>
            <ListRow
              tile={tile}
              title={title}
              subtitle={`${detail} · ${t(`sync.conflicts.causes.${getConflictCause(conflict)}.summary`)}`}
              hasChevron
              onPress={() => navigation.push('Conflicts', { id: conflict.id })}
            />
          </CardItem>
        );
      }}
      ListFooterComponent={
        <Stack paddingVertical="md">
          <Footnote icon="sync-outline" text={t('sync.conflicts.listHint')} />
        </Stack>
      }
    />
  );
}
