import { AD_FIGURES, type AdFigures } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, sizes, space } from '@/shared/tokens';
import { Button, Card, Tappable, Text } from '@/shared/ui';
import { figureText } from '../words';

const FIRST_ROWS = 14;
const MORE_ROWS = 90;
const TABLE_WIDTH = 680;

interface RowName {
  label: string;
  onPress?: () => void;
}

function FigureRow({ label, onPress, figures, strong }: RowName & { figures: AdFigures; strong?: boolean }) {
  const { t } = useTranslation('adAdmin');
  const variant = strong ? 'label' : 'small';
  const name = (
    <Text variant={onPress ? 'label' : variant} tone={onPress ? 'accent' : 'default'} numberOfLines={2}>
      {label}
    </Text>
  );
  return (
    <View role="row" style={[styles.row, strong && styles.shaded]}>
      <View role="rowheader" style={styles.name}>
        {onPress ? (
          <Tappable role="link" onPress={onPress} style={styles.link}>
            {name}
          </Tappable>
        ) : (
          name
        )}
      </View>
      {AD_FIGURES.map((figure) => (
        // A phone's screen reader does not link a cell to its column.
        <Text
          key={figure}
          role="cell"
          accessibilityHint={t(`figures.${figure}`)}
          variant={variant}
          align="right"
          style={styles.cell}
        >
          {figureText(figure, figures[figure])}
        </Text>
      ))}
    </View>
  );
}

interface FigureTableProps<Row> {
  title: string;
  /** Over the first column. */
  heading: string;
  rows: Row[];
  describe: (row: Row) => RowName & { key: string };
  totals: AdFigures;
}

export function FigureTable<Row extends AdFigures>({
  title,
  heading,
  rows,
  describe,
  totals,
}: FigureTableProps<Row>) {
  const { t } = useTranslation('adAdmin');
  const [shown, setShown] = useState(FIRST_ROWS);
  const width = TABLE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card flush>
      <Text variant="strong" heading={3} style={styles.title}>
        {title}
      </Text>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grow}>
        <View role="table" aria-label={title} style={[styles.grow, { width }]}>
          <View role="row" style={styles.row}>
            <Text role="columnheader" variant="captionStrong" tone="secondary" style={styles.name}>
              {heading}
            </Text>
            {AD_FIGURES.map((name) => (
              <Text
                key={name}
                role="columnheader"
                variant="captionStrong"
                tone="secondary"
                align="right"
                style={styles.cell}
              >
                {t(`figures.${name}`)}
              </Text>
            ))}
          </View>
          <FigureRow strong label={t('report.total')} figures={totals} />
          {rows.slice(0, shown).map((row) => {
            const { key, ...name } = describe(row);
            return <FigureRow key={key} {...name} figures={row} />;
          })}
        </View>
      </ScrollView>
      {rows.length > shown && (
        <Button
          variant="link"
          label={t('report.more', { count: Math.min(MORE_ROWS, rows.length - shown) })}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { padding: space.lg, paddingBottom: space.xs },
  grow: { flexGrow: 1 },
  row: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
  },
  shaded: { backgroundColor: colors.canvas },
  name: { flex: 1.6 },
  link: { minHeight: sizes.touch, justifyContent: 'center' },
  cell: { flex: 1, fontVariant: ['tabular-nums'] },
});
