export { Button } from './controls/Button';
export { Chip } from './controls/Chip';
export { FloatingButton } from './controls/FloatingButton';
export { IconButton } from './controls/IconButton';
export { MonthStepper } from './controls/MonthStepper';
export { SegmentedControl } from './controls/SegmentedControl';
export { type LabeledAction, Touchable } from './controls/Touchable';
export { AppMark } from './feedback/AppMark';
export { Banner, type BannerProps } from './feedback/Banner';
export { EmptyState } from './feedback/EmptyState';
export { ErrorState } from './feedback/ErrorState';
export { Illustration } from './feedback/Illustration';
export { InlineError } from './feedback/InlineError';
export { ProgressBar } from './feedback/ProgressBar';
export { ProgressView, Spinner } from './feedback/ProgressView';
export { SkeletonRows } from './feedback/Skeleton';
export { ToastProvider } from './feedback/ToastProvider';
export { AmountField } from './fields/AmountField';
export { ChoiceField } from './fields/ChoiceField';
export { HeroAmountField } from './fields/HeroAmountField';
export { SearchField } from './fields/SearchField';
export { TextField } from './fields/TextField';
export {
  FormAmountField,
  FormChoiceField,
  FormDateField,
  FormHeroAmountField,
  FormSwitchRow,
  FormTextField,
} from './form/FormFields';
export { FormMultiChoiceField } from './form/FormMultiChoiceField';
export { Card, CardItem, Divider, RowCard } from './layout/Card';
export { Header, LargeHeader } from './layout/Header';
export { FixedScreen, ListScreen, Screen } from './layout/Screen';
export { ScreenIntroduction } from './layout/ScreenIntroduction';
export { SectionHeader } from './layout/SectionHeader';
export { Row, Stack } from './layout/Stack';
export { SummaryCard } from './layout/SummaryCard';
export { TabBar } from './layout/TabBar';
export { useIsTextLarge } from './layout/useIsTextLarge';
export { FieldRow } from './rows/FieldRow';
export { ListRow, type ListRowProps } from './rows/ListRow';
export { SwipeRow } from './rows/SwipeRow';
export { SwitchRow } from './rows/SwitchRow';
export { ConfirmSheet } from './sheets/ConfirmSheet';
export { CurrencyList, CurrencyPicker } from './sheets/CurrencyPicker';
export { LeaveConfirmationSheet } from './sheets/LeaveConfirmationSheet';
export { ListSheet } from './sheets/ListSheet';
export type { PickerOption } from './sheets/OptionList';
export { MultiPickerSheet, PickerSheet } from './sheets/PickerSheet';
export { Sheet } from './sheets/Sheet';
export { SheetProvider } from './sheets/SheetProvider';
export { Amount } from './text/Amount';
export { Badge, type BadgeProps } from './text/Badge';
export { Footnote } from './text/Footnote';
export { Icon, type IconName } from './text/Icon';
export { LargeAmount } from './text/LargeAmount';
export { Text } from './text/Text';
export { Tile, type TileProps } from './text/Tile';
