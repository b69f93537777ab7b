import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { TitleAndHint } from '../basics/words';
import { rowStyles } from '../controls/rowStyles';
import { Tappable, type TappableProps } from '../controls/Tappable';
import { useCramped } from './useCramped';

interface MenuRowProps extends Pick<TappableProps, 'onPress' | 'href' | 'disabled'> {
  label: string;
  hint?: string;
  icon?: IconName;
  /** The current setting, before the chevron. */
  value?: string;
  /** A badge or other mark, before the chevron. */
  trailing?: ReactNode;
  /** False for a row that acts at once instead of leading somewhere. */
  chevron?: boolean;
  destructive?: boolean;
}

/** Has no padding at its sides: place it in a `RowGroup`, a `Card` or a `Sheet`. */
export function MenuRow({
  label,
  hint,
  icon,
  value,
  trailing,
  destructive,
  chevron = !destructive,
  ...press
}: MenuRowProps) {
  const roomy = !useCramped();
  return (
    <Tappable {...press} style={[rowStyles.row, press.disabled && rowStyles.disabled]}>
      {roomy && icon && <Icon name={icon} size={22} tone={destructive ? 'danger' : 'secondary'} />}
      <TitleAndHint
        title={label}
        hint={roomy ? hint : [hint, value].filter(Boolean).join(' · ')}
        tone={destructive ? 'danger' : 'default'}
      />
      {roomy && value ? (
        <Text tone="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {roomy && chevron && <Icon name="chevron-forward" size="sm" tone="secondary" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '45%' },
});
