import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Footnote, Icon, ListRow, RowCard, Spinner } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { HUES } from '../../theme';

const EXTERNAL_LINK_ICON = <Icon name="open-outline" size={16} color="secondaryText" />;

export function StoreLinks({ isSubscriber }: { isSubscriber: boolean }): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const showToast = useToast();
  const openManage = useAction(billing.openManage);
  const restore = useAction(async () => {
    if ((await billing.restorePurchases()) === 'completed') showToast({ message: t('plan.purchase.restored') });
  });
  return (
    <RowCard>
      {isSubscriber && (
        <ListRow
          tile={{ icon: 'card', color: HUES.blue }}
          title={t('plan.actions.manage')}
          trailing={EXTERNAL_LINK_ICON}
          onPress={openManage.run}
        />
      )}
      <ListRow
        tile={{ icon: 'refresh', color: HUES.teal }}
        title={t('plan.actions.restore')}
        trailing={restore.isRunning && <Spinner />}
        onPress={restore.run}
      />
    </RowCard>
  );
}

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const { entitlement, legalUrls, system } = useServices();
  const showToast = useToast();
  const openUrl = useAction((url: string) => system.openUrl(url));
  const deletion = useDisclosure();

  async function deleteServerData(): Promise<void> {
    await entitlement.deleteServerData();
    showToast({ message: t('plan.serverData.deleted') });
  }

  return (
    <>
      <RowCard>
        {(['terms', 'privacy'] as const).map((page) => (
          <ListRow
            key={page}
            title={t(`plan.actions.${page}`)}
            trailing={EXTERNAL_LINK_ICON}
            onPress={() => openUrl.run(legalUrls[page])}
          />
        ))}
        <ListRow title={t('plan.serverData.label')} hasChevron onPress={deletion.openSheet} />
      </RowCard>
      <Footnote text={t(`plan.smallPrint.${system.os}`)} />
      <ConfirmSheet
        {...deletion.sheetProps}
        isDestructive
        title={t('plan.serverData.title')}
        message={t('plan.serverData.message')}
        confirmLabel={t('common.actions.delete')}
        onConfirm={deleteServerData}
      />
    </>
  );
}
