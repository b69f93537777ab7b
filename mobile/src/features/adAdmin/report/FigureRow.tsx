import type { AdFigure, AdFigures } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '@/shared/tokens';
import { Tappable, Text, useCramped } from '@/shared/ui';
import { figureText } from '../words';

export interface RowName {
  label: string;
  onPress?: () => void;
}

interface FigureRowProps extends RowName {
  columns: readonly AdFigure[];
  figures: AdFigures;
  strong?: boolean;
}

/** Any larger, and three figures run into each other on a small phone. */
const MAX_FIGURE_SCALE = 1.6;

const cellStyle = (figure: AdFigure) => [styles.cell, figure === 'clickRate' && styles.rate];

/** With large text a row's name takes a line of its own, so that its figures stay apart. */
const useNameStyle = () => (useCramped() ? styles.wholeLine : styles.name);

export function HeadingRow({ label, columns }: Pick<FigureRowProps, 'label' | 'columns'>) {
  const { t } = useTranslation('adAdmin');
  const nameStyle = useNameStyle();
  const heading = { role: 'columnheader', variant: 'captionStrong', tone: 'secondary' } as const;
  return (
    <View role="row" style={styles.row}>
      <Text {...heading} style={nameStyle}>
        {label}
      </Text>
      {columns.map((figure) => (
        <Text key={figure} {...heading} align="right" style={cellStyle(figure)}>
          {t(`figures.${figure}`)}
        </Text>
      ))}
    </View>
  );
}

export function FigureRow({ label, onPress, columns, figures, strong }: FigureRowProps) {
  const { t } = useTranslation('adAdmin');
  const nameStyle = useNameStyle();
  const variant = strong ? 'label' : 'small';
  const name = (
    <Text variant={onPress ? 'label' : variant} tone={onPress ? 'accent' : 'default'} numberOfLines={3}>
      {label}
    </Text>
  );
  return (
    <View role="row" style={[styles.row, strong && styles.shaded]}>
      <View role="rowheader" style={nameStyle}>
        {onPress ? (
          <Tappable role="link" onPress={onPress} style={styles.link}>
            {name}
          </Tappable>
        ) : (
          name
        )}
      </View>
      {columns.map((figure) => (
        // A phone's screen reader does not link a cell to its column.
        <Text
          key={figure}
          role="cell"
          accessibilityHint={t(`figures.${figure}`)}
          variant={variant}
          maxFontSizeMultiplier={MAX_FIGURE_SCALE}
          align="right"
          style={cellStyle(figure)}
        >
          {figureText(figure, figures[figure])}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 36,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: space.xs,
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
  },
  shaded: { backgroundColor: colors.canvas },
  name: { flex: 1.8 },
  wholeLine: { width: '100%' },
  link: { minHeight: sizes.touch, justifyContent: 'center' },
  cell: { flex: 1, fontVariant: ['tabular-nums'] },
  rate: { flex: 1.4 },
});
