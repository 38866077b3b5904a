import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, IconButton, ListRow, RowCard, Screen, SectionHeader } from '../../components';
import { CATEGORY_KINDS } from '../../domain/categories/categoryForm';
import { groupItems } from '../../domain/collections';
import type { Category } from '../../domain/records/schemas';
import { useLookups } from '../../hooks/useLookups';
import type { ScreenProps } from '../../navigation/routeParams';
import { useConflictBadge } from '../shared/useConflictBadge';

const GROUPS = [...CATEGORY_KINDS, 'archived'] as const;

function getGroup({ archived, kind = 'expense' }: Category): (typeof GROUPS)[number] {
  return archived ? 'archived' : kind;
}

function CategoryRow({ category, onPress }: { category: Category; onPress(): void }): ReactElement {
  const { id, name, icon, color } = category;
  return <ListRow tile={{ icon, color }} title={name} badge={useConflictBadge(id)} hasChevron onPress={onPress} />;
}

export function CategoriesScreen({ navigation }: ScreenProps<'Categories'>): ReactElement {
  const { t } = useTranslation();
  const categoriesByGroup = groupItems(useLookups().categories, getGroup);
  const addCategory = (): void => navigation.navigate('EditCategory');

  const header = (
    <Header title={t('categories.title')}>
      <IconButton icon="add" label={t('categories.add')} onPress={addCategory} />
    </Header>
  );
  return (
    <Screen header={header}>
      {categoriesByGroup.size === 0 && (
        <EmptyState
          icon="pricetags"
          title={t('categories.empty.title')}
          message={t('categories.empty.message')}
          action={{ label: t('categories.empty.action'), onPress: addCategory }}
        />
      )}
      {GROUPS.filter((group) => categoriesByGroup.has(group)).map((group) => (
        <Fragment key={group}>
          <SectionHeader title={t(group === 'archived' ? 'categories.archived' : `categories.kinds.${group}`)} />
          <RowCard>
            {categoriesByGroup.get(group)?.map((category) => (
              <CategoryRow
                key={category.id}
                category={category}
                onPress={() => navigation.navigate('EditCategory', { id: category.id })}
              />
            ))}
          </RowCard>
        </Fragment>
      ))}
    </Screen>
  );
}
