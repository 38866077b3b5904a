import type { Screens } from '../../navigation/routeParams';
import { CategoriesScreen } from './CategoriesScreen';
import { EditCategoryScreen } from './EditCategoryScreen';

export type CategoryRouteParams = {
  Categories: undefined;
  EditCategory: { id: string } | undefined;
};

export const CATEGORY_SCREENS: Screens<CategoryRouteParams> = {
  Categories: CategoriesScreen,
  EditCategory: EditCategoryScreen,
};
