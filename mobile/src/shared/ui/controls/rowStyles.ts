import { StyleSheet } from 'react-native';
import { sizes, space } from '../../tokens';

/** Shared by `MenuRow` and `SwitchRow`, so that they line up in one group. */
export const rowStyles = StyleSheet.create({
  row: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  disabled: { opacity: 0.45 },
});
