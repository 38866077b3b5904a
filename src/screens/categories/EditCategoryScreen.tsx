import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormTextField,
  Header,
  LeaveConfirmationSheet,
  ListRow,
  Row,
  RowCard,
  Screen,
  SegmentedControl,
  Stack,
  Tile,
} from '../../components';
import { CATEGORY_KINDS, type CategoryFields, parseCategoryForm } from '../../domain/categories/categoryForm';
import { saveCategory, setCategoryArchived } from '../../domain/categories/editCategories';
import type { Category } from '../../domain/records/schemas';
import { useAction } from '../../hooks/useAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useCommitToast } from '../../hooks/useCommitToast';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useLookups } from '../../hooks/useLookups';
import { useParsedForm } from '../../hooks/useParsedForm';
import { useRecord } from '../../hooks/useRecord';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeParams';
import { HUES } from '../../theme';
import { RecordHistoryRow } from '../activity/RecordHistoryRow';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { RecordConflictBanner } from '../sync/RecordConflictBanner';
import { ColorPicker, IconPicker } from './AppearancePickers';
import { MergeCategoryRow } from './MergeCategoryRow';

const PREVIEW_TILE_SIZE = 64;

function toFormValues({
  name = '',
  color = HUES.green,
  icon = 'pricetag',
  kind = 'expense',
}: Partial<Category> = {}): CategoryFields {
  return { name, color, icon, kind };
}

interface CategoryActionsProps {
  category: Category;
  /** Also called after unarchiving. */
  onArchived(): void;
  onMerged(): void;
}

function CategoryActions({ category, onArchived, onMerged }: CategoryActionsProps): ReactElement {
  const { id, archived } = category;
  const { t } = useTranslation();
  const services = useServices();
  const showCommitToast = useCommitToast();
  const action = archived ? 'unarchive' : 'archive';
  const toggleArchived = useAction(async () => {
    showCommitToast(t(`categories.${action}.done`), await setCategoryArchived(services, { id, archived: !archived }));
    onArchived();
  });

  return (
    <>
      <RowCard>
        <MergeCategoryRow category={category} onDone={onMerged} />
        <ListRow
          tile={{ icon: 'archive', color: HUES.yellow }}
          title={t(`categories.${action}.title`)}
          subtitle={t(`categories.${action}.hint`)}
          onPress={toggleArchived.run}
        />
      </RowCard>
      <RowCard>
        <RecordHistoryRow kind="category" id={id} />
      </RowCard>
    </>
  );
}

export function EditCategoryScreen({ route }: ScreenProps<'EditCategory'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { categories } = useLookups();
  const showCommitToast = useCommitToast();
  const [id] = useState(() => route.params?.id ?? services.cryptography.createId());
  const original = useRecord('category', route.params?.id);
  const { control, formState, submitFields } = useParsedForm(
    toFormValues(categories.find((category) => category.id === id)),
    (values) => parseCategoryForm(values, { original, displayedCategories: categories }),
    { followsDefaults: original !== undefined },
  );
  const color = useController({ control, name: 'color' }).field;
  const icon = useController({ control, name: 'icon' }).field;
  const kind = useController({ control, name: 'kind' }).field;
  const isDeleted = route.params !== undefined && !original;
  const leave = useLeaveConfirmation(formState.isDirty && !isDeleted);
  const closeScreen = useCloseScreen();

  const save = useAction(() =>
    submitFields(async (fields) => {
      const commit = await saveCategory(services, { id, fields });
      leave.leaveScreen();
      if (commit) showCommitToast(t('categories.saved'), commit);
    }),
  );

  if (isDeleted) return <MissingRecordScreen />;

  return (
    <Screen
      header={<Header title={t(route.params ? 'categories.edit' : 'categories.add')} leading="close" />}
      footer={<Button label={t('common.actions.save')} isLoading={save.isRunning} onPress={save.run} />}
    >
      <RecordConflictBanner kind="category" id={id} />
      <SegmentedControl
        label={t('categories.fields.kind')}
        options={CATEGORY_KINDS.map((value) => ({ value, label: t(`categories.kinds.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <Row gap="md" align="flex-start">
        <Tile icon={icon.value} color={color.value} size={PREVIEW_TILE_SIZE} />
        <Stack flex={1}>
          <FormTextField
            control={control}
            name="name"
            label={t('categories.fields.name')}
            placeholder={t('categories.fields.nameExample')}
            autoFocus={!route.params}
          />
        </Stack>
      </Row>
      <ColorPicker value={color.value} onChange={color.onChange} />
      <IconPicker value={icon.value} color={color.value} onChange={icon.onChange} />
      {original && <CategoryActions category={original} onArchived={closeScreen} onMerged={leave.leaveScreen} />}
      <LeaveConfirmationSheet confirmation={leave} />
    </Screen>
  );
}
