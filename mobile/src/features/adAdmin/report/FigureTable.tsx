import { AD_FIGURES, type AdFigures } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '@/shared/tokens';
import { Button, Card, Column, SegmentedControl, Text } from '@/shared/ui';
import { FigureRow, HeadingRow, type RowName } from './FigureRow';

const FIRST_ROWS = 14;
const MORE_ROWS = 90;
const WIDTH_FOR_ALL_COLUMNS = 680;

/** A narrower table shows one of these at a time, so that each row keeps its name in view. */
const COLUMN_SETS = {
  results: ['views', 'clicks', 'clickRate'],
  delivery: ['served', 'reach'],
  feedback: ['hides', 'reports'],
} as const;
const SET_NAMES = ['results', 'delivery', 'feedback'] as const;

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
  const screen = useWindowDimensions();
  const [width, setWidth] = useState(screen.width);
  const [shown, setShown] = useState(FIRST_ROWS);
  const [set, setSet] = useState<keyof typeof COLUMN_SETS>('results');
  const fitsAll = width >= WIDTH_FOR_ALL_COLUMNS * screen.fontScale;
  const columns = fitsAll ? AD_FIGURES : COLUMN_SETS[set];

  return (
    <Card flush onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      <Column style={styles.top}>
        <Text variant="strong" heading={3}>
          {title}
        </Text>
        {!fitsAll && (
          <SegmentedControl
            label={t('columns.choose', { table: title })}
            value={set}
            onChange={setSet}
            options={SET_NAMES.map((value) => ({ value, label: t(`columns.${value}`) }))}
          />
        )}
      </Column>
      <View role="table" aria-label={title}>
        <HeadingRow label={heading} columns={columns} />
        <FigureRow strong label={t('report.total')} columns={columns} figures={totals} />
        {rows.slice(0, shown).map((row) => {
          const { key, ...name } = describe(row);
          return <FigureRow key={key} {...name} columns={columns} figures={row} />;
        })}
      </View>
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

const styles = StyleSheet.create({ top: { padding: space.lg, paddingBottom: space.xs } });
