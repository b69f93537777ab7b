export { announce } from './announce';
export { errorMessage, WordedError } from './errorMessage';
export { openContact } from './openContact';
export { haptic } from './haptics';
export { ReadOnly } from './readOnly';

export { Avatar, colorsOfMember } from './basics/Avatar';
export { Badge, CountBadge } from './basics/Badge';
export { Icon, type IconName } from './basics/Icon';
export { IconDisc } from './basics/IconDisc';
export { Picture, PictureSession, thumbnail } from './basics/Picture';
export { MemberBadges, MemberName, spokenName } from './basics/MemberName';
export { ProgressBar } from './basics/ProgressBar';
export { Text, Hint } from './basics/Text';
export { Wordmark } from './basics/Wordmark';
export { TitleAndHint, LabelledText } from './basics/words';
export { MemberHeading } from './basics/MemberHeading';

export { Button, ButtonRow } from './controls/Button';
export { Chip, ChipRow, ChipWrap } from './controls/Chip';
export { Fab, FAB_CLEARANCE, IconButton, ClearButton } from './controls/IconButton';
export { SegmentedControl, type Choice } from './controls/SegmentedControl';
export { SwitchRow } from './controls/SwitchRow';
export { Tappable } from './controls/Tappable';

export { ChoiceChips } from './forms/ChoiceChips';
export { FormError, FormField, showRefusal, useContractForm, usePicked } from './forms/contractForm';
export { fromWallClock, toWallClock, UNFINISHED_DATE_TIME } from './forms/dateTime';
export { DateTimeField } from './forms/DateTimeField';
export { Counter, Field } from './forms/Field';
export { FieldFrame, inputStyles } from './forms/FieldFrame';
export { MoneyField, readMoney, typedMoney, type MoneyFieldProps } from './forms/MoneyField';
export { SearchField } from './forms/SearchField';
export { useDebounced } from './forms/useDebounced';
export { confirmDiscard } from './forms/confirmDiscard';
export { FormSheet } from './forms/FormSheet';
export { typedCount } from './forms/typedCount';
export { type PickOption, PickList } from './forms/PickList';

export { Card, Divider, RowGroup } from './layout/Card';
export { KeyValueRow, StatTile } from './layout/figures';
export { goBack } from './layout/Header';
export { GestureHandlerRootView, KeyboardProvider } from './layout/inputViews';
export { MenuRow } from './layout/MenuRow';
export { roomInBrowser } from './layout/roomUnderInput';
export { useCramped } from './layout/useCramped';
export { Screen } from './layout/Screen';
export { Section } from './layout/Section';
export { Column, Row } from './layout/stacks';
export { flex } from './layout/flex';
export { ContactRow } from './layout/ContactRow';

export { Motion, useReducedMotion } from './motion/Motion';
export { easeOut } from './motion/pose';

export { confirm, Dialog, type Question } from './overlays/Dialog';
export { useCovered } from './overlays/Layer';
export { Overlays } from './overlays/Overlays';
export { present } from './overlays/present';
export { promptSettings } from './overlays/promptSettings';
export { promptText } from './overlays/promptText';
export { Sheet } from './overlays/Sheet';
export { showMenu, type MenuAction } from './overlays/showMenu';
export { setScreensTop, showToast } from './overlays/Toasts';
export { enlargePhoto } from './overlays/enlargePhoto';

export { Correction } from './states/Correction';
export { EmptyState } from './states/EmptyState';
export { Notice } from './states/Notice';
export { NextPage, PagedList, ShowMore } from './states/PagedList';
export { QueryFallback, QueryView, FallbackScreen, isGone } from './states/QueryView';
export { Loading, Skeleton, SkeletonRows } from './states/Skeleton';
export { copyLink } from './copyLink';
