import { StyleSheet } from 'react-native';

/** How a view shares the room in a row or a column. */
export const flex = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  spread: { justifyContent: 'space-between' },
  centre: { justifyContent: 'center' },
});
