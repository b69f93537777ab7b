import { use } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, space } from '../../tokens';
import { Icon, type IconName } from '../basics/Icon';
import { ReadOnly } from '../readOnly';
import { Tappable, type TappableProps } from './Tappable';

const LOOKS = {
  plain: { fill: colors.transparent, icon: colors.text },
  muted: { fill: colors.transparent, icon: colors.textSecondary },
  inset: { fill: colors.inset, icon: colors.text },
  /** A filter that is on. */
  selected: { fill: colors.accent, icon: colors.onFill },
  primary: { fill: colors.primary, icon: colors.onFill },
  /** Over a photo. */
  overlay: { fill: colors.scrim, icon: colors.onFill },
};

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: keyof typeof LOOKS;
}

export function IconButton({ icon, label, variant = 'plain', style, ...props }: IconButtonProps) {
  const look = LOOKS[variant];
  return (
    <Tappable
      aria-label={label}
      {...props}
      style={[
        styles.button,
        (variant === 'inset' || variant === 'selected') && styles.tile,
        { backgroundColor: look.fill },
        props.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={variant === 'plain' ? 'lg' : 'md'} color={look.icon} />
    </Tappable>
  );
}

/** Empties the input that it stands in. */
export const ClearButton = (props: Pick<IconButtonProps, 'label' | 'onPress'>) => (
  <IconButton icon="close-circle" variant="muted" {...props} />
);

/** Floats at the bottom right of its parent. Lists beneath it leave `FAB_CLEARANCE` free at their end. */
export function Fab({ icon, label, href }: Pick<IconButtonProps, 'icon' | 'label' | 'href'>) {
  if (use(ReadOnly)) return null;
  return (
    <Tappable aria-label={label} feedback="create" href={href} style={[styles.button, styles.fab]}>
      <Icon name={icon} size={sizes.fab / 2} tone="onFill" />
    </Tappable>
  );
}

export const FAB_CLEARANCE = sizes.fab + 2 * space.lg;

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  tile: { borderRadius: radii.lg, borderWidth: sizes.border, borderColor: colors.border },
  disabled: { opacity: 0.4 },
  fab: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: sizes.fab,
    height: sizes.fab,
    backgroundColor: colors.primary,
    ...shadows.primary,
  },
});
