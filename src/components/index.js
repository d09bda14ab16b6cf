export {default as ActionBar} from './ActionBar';
export {default as Avatar} from './Avatar';
export {default as Badge} from './Badge';
export {default as Banner} from './Banner';
export {default as Button} from './Button';
export {default as Card} from './Card';
export {default as CardSkeleton} from './CardSkeleton';
export {default as Chip} from './Chip';
export {default as ChipRow} from './ChipRow';
export {default as ConfirmDialog} from './ConfirmDialog';
export {default as DeadlineBadge} from './DeadlineBadge';
export {default as EmptyState} from './EmptyState';
export {default as ErrorBanner} from './ErrorBanner';
export {default as ErrorState} from './ErrorState';
export {default as FigureGrid, Figure} from './FigureGrid';
export {default as FloatingButton} from './FloatingButton';
export {default as GroupedRow, groupRows} from './GroupedRow';
export {default as Header} from './Header';
export {default as HeaderBackground} from './HeaderBackground';
export {default as HeaderChoices} from './HeaderChoices';
export {default as HeaderDeleteButton} from './HeaderDeleteButton';
export {default as Icon} from './Icon';
export {default as IconButton} from './IconButton';
export {default as IconText} from './IconText';
export {default as IconTile} from './IconTile';
export {default as KeyboardScreen} from './KeyboardScreen';
export {default as LegalLinks} from './LegalLinks';
export {default as ListCard} from './ListCard';
export {default as ListRow} from './ListRow';
export {default as ListSkeleton} from './ListSkeleton';
export {default as Logo} from './Logo';
export {default as MultiOptionSheet} from './MultiOptionSheet';
export {default as OfflineBanner} from './OfflineBanner';
export {default as OptionRow} from './OptionRow';
export {default as OptionSheet} from './OptionSheet';
export {default as OrganizationSheet} from './OrganizationSheet';
export {default as OrganizationSwitcher} from './OrganizationSwitcher';
export {default as Overlay} from './Overlay';
export {default as PagedList} from './PagedList';
export {default as PremiumBanner} from './PremiumBanner';
export {default as PremiumGate} from './PremiumGate';
export {default as QueryView} from './QueryView';
export {default as Screen} from './Screen';
export {default as ScreenScroll} from './ScreenScroll';
export {default as SectionTitle} from './SectionTitle';
export {default as Sheet} from './Sheet';
export {default as Shimmer} from './Shimmer';
export {default as SkeletonFrame} from './SkeletonFrame';
export {default as StatusBadge} from './StatusBadge';
export {default as SwitchRow} from './SwitchRow';
export {default as TabStrip} from './TabStrip';
export {default as Text} from './Text';
export {default as TextLink} from './TextLink';
export {default as Timeline} from './Timeline';
export {default as ToastHost} from './ToastHost';
export {default as Touchable} from './Touchable';
export {default as CollapsingHeader} from './collapsing/CollapsingHeader';
export {default as DiscardGuard} from './form/DiscardGuard';
export {default as EditConflictSheet} from './form/EditConflictSheet';
export {default as FieldFrame} from './form/FieldFrame';
export {default as FormScreen} from './form/FormScreen';
export {default as FormSheet} from './form/FormSheet';
export {default as Input} from './form/Input';
export {default as SearchInput} from './form/SearchInput';
export {default as SelectInput} from './form/SelectInput';
export {default as TimeField, isValidTime} from './form/TimeField';
export {DateField, SelectField, SwitchField} from './form/choiceFields';
export {
  EmailField,
  MaskedField,
  MoneyField,
  PasswordField,
  TextField,
} from './form/textFields';
export {default as PickedFileCard} from './spreadsheet/PickedFileCard';
export {
  ReportSection,
  RowErrorSection,
  RowSection,
} from './spreadsheet/reportSections';
