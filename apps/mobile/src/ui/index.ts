export { ChoiceChips } from './form/ChoiceChips';
export { AmountField } from './form/AmountField';
export { ChoiceField } from './form/ChoiceField';
export { DateTimeField } from './form/DateTimeField';
export { DateTimeInput } from './form/DateTimeInput';
export { FieldFrame } from './form/FieldFrame';
export { FieldRow } from './form/FieldRow';
export { FormError } from './form/FormError';
export { FormScreen } from './form/FormScreen';
export { FormSheet } from './form/FormSheet';
export { IntegerField } from './form/IntegerField';
export { PhotoField } from './form/PhotoField';
export { PhotoListField } from './form/PhotoListField';
export { PickerInput } from './form/PickerInput';
export { PriceField } from './form/PriceField';
export { SelectField } from './form/SelectField';
export { SwitchField } from './form/SwitchField';
export { TextField } from './form/TextField';
export { useField, type FieldProps } from './form/useField';
export { useFormFlow, type FormFlow, type FormStep } from './form/useFormFlow';

export { DetailScreen } from './layout/DetailScreen';
export { Footer } from './layout/Footer';
export { Header } from './layout/Header';
export { ScreenStatusBar } from './layout/ScreenStatusBar';
export { OfflineBanner } from './layout/OfflineBanner';
export { Screen } from './layout/Screen';
export { SectionHeader } from './layout/SectionHeader';
export { TAB_BAR_HEIGHT, TabBar, type TabBarItem } from './layout/TabBar';
export { BottomOverlayContext, useBottomPadding } from './layout/useBottomPadding';

export { ChipRow } from './list/ChipRow';
export { CityCenterNote } from './list/CityCenterNote';
export { CorrectedQueryNotice } from './list/CorrectedQueryNotice';
export { FilterButton } from './list/FilterButton';
export { HorizontalList } from './list/HorizontalList';
export { PagedList } from './list/PagedList';
export { Row } from './list/Row';
export { RowGroup } from './list/RowGroup';
export { ScrollContent } from './list/ScrollContent';
export { useRefreshControl } from './list/useRefreshControl';

export { MapPlaceholder } from './map/MapPlaceholder';
export { MapThumbnail } from './map/MapThumbnail';
export { PinPicker } from './map/PinPicker';
export {
  useDevicePosition,
  useDevicePositionRefresh,
  usePositionRequest,
} from './map/useDevicePosition';
export { useMaps } from './map/useMaps';
export { usePinCamera } from './map/usePinCamera';

export { Avatar } from './media/Avatar';
export { Cover } from './media/Cover';
export { Illustration } from './media/Illustration';
export { getIllustrationName, type IllustrationName } from './media/illustrations';
export { LISTING_ILLUSTRATIONS } from './media/listingIllustrations';
export { Photo } from './media/Photo';
export { PhotoGrid } from './media/PhotoGrid';
export { PhotoViewer } from './media/PhotoViewer';

export { ActionSheet, type SheetAction } from './overlay/ActionSheet';
export { useConfirmation } from './overlay/ConfirmationSheet';
export { OptionSheet } from './overlay/OptionSheet';
export { OverflowMenu } from './overlay/OverflowMenu';
export { OverlayProvider } from './overlay/OverlayProvider';
export { PhotoSourceSheet } from './overlay/PhotoSourceSheet';
export { SearchSheet } from './overlay/SearchSheet';
export { Sheet, type SheetProps } from './overlay/Sheet';
export { useBackButton } from './overlay/useBackButton';
export { useIsSheetOpen } from './overlay/useIsSheetOpen';

export { AdjustableView } from './primitives/AdjustableView';
export { Badge, type BadgeProps } from './primitives/Badge';
export { Button } from './primitives/Button';
export { Card, TouchableCard } from './primitives/Card';
export { Chip } from './primitives/Chip';
export { CountBadge } from './primitives/CountBadge';
export { ExpandableText } from './primitives/ExpandableText';
export { Icon, ICON_FONT_ASSETS, type IconName } from './primitives/Icon';
export { IconButton, type IconButtonVariant } from './primitives/IconButton';
export { IconCircle } from './primitives/IconCircle';
export { Notice } from './primitives/Notice';
export type { Option } from './primitives/option';
export { RatingLine } from './primitives/RatingLine';
export { SearchBar } from './primitives/SearchBar';
export { SegmentedControl } from './primitives/SegmentedControl';
export { Switch } from './primitives/Switch';
export { Text } from './primitives/Text';
export { TextInput } from './primitives/TextInput';
export { Touchable } from './primitives/Touchable';

export { CrashBoundary } from './state/CrashBoundary';
export { EmptyState } from './state/EmptyState';
export { GuestState } from './state/GuestState';
export { HiddenNotice } from './state/HiddenNotice';
export { InvitationCard } from './state/InvitationCard';
export { NotFoundScreen } from './state/NotFoundScreen';
export { getDisplayData, QueryBoundary } from './state/QueryBoundary';
export { RefusalScreen } from './state/RefusalScreen';
export { RowsSkeleton, SkeletonRow } from './state/RowsSkeleton';
export { ScreenQueryBoundary } from './state/ScreenQueryBoundary';
export { SignInGate } from './state/SignInGate';
export { Skeleton, SkeletonBlock } from './state/Skeleton';
export { useRefetchOnFocus } from './state/useRefetchOnFocus';

export { Skyline } from './brand/Skyline';
export { Wordmark } from './brand/Wordmark';
