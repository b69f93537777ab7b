import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../tokens';
import { Icon, type IconName } from '../basics/Icon';
import { Text, type Tone } from '../basics/Text';
import { Card } from './Card';
import { flex } from './flex';
import { Row } from './stacks';

interface FigureProps {
  label: string;
  value: string;
  tone?: Tone;
}

type KeyValueRowProps = Omit<FigureProps, 'value'> & { value?: string | false | null | 0; strong?: boolean };

/** A line of a receipt, left out if it has no value. `strong` marks the total. */
export function KeyValueRow({ label, value, tone, strong }: KeyValueRowProps) {
  if (!value) return null;
  return (
    <View accessible style={styles.line}>
      <Text variant={strong ? 'strong' : 'body'} tone={strong ? 'default' : 'secondary'} style={flex.shrink}>
        {label}
      </Text>
      <Text
        variant={strong ? 'price' : 'bodyStrong'}
        tone={tone ?? 'default'}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const TILE_WIDTH = 130;

/** One figure on a card. Tiles share a line inside `<Row wrap>`. */
export function StatTile({
  label,
  value,
  tone,
  icon,
  hint,
}: FigureProps & { icon?: IconName; hint?: string }) {
  const flexBasis = TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card accessible style={[styles.tile, { flexBasis }]}>
      <Row gap="xs">
        {icon && <Icon name={icon} size="sm" tone="secondary" />}
        <Text variant="label" tone="secondary" style={flex.shrink}>
          {label}
        </Text>
      </Row>
      <Text variant="heading" heading={false} tone={tone}>
        {value}
      </Text>
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  // In a browser, one long word would otherwise set the line's width.
  value: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  tile: { flexGrow: 1, alignSelf: 'stretch', gap: space.xs, padding: space.md },
});
