import type { EscrowEvent, EscrowState } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '@/shared/format';
import { colors, radii, sizes, space, tints } from '@/shared/tokens';
import { flex, Hint, Icon, Text } from '@/shared/ui';
import { STATE_LOOKS } from './StateBadge';

const USUAL_COURSE: EscrowState[] = ['requested', 'funded', 'delivered', 'released'];

function Disc({ state, reached }: { state: EscrowState; reached: boolean }) {
  if (!reached) return <View style={[styles.disc, styles.open]} />;
  const usual = USUAL_COURSE.includes(state);
  const { icon, tone } = STATE_LOOKS[state];
  return (
    <View style={[styles.disc, { backgroundColor: usual ? colors.success : tints[tone].text }]}>
      <Icon name={usual ? 'checkmark' : icon} size="sm" tone="onFill" />
    </View>
  );
}

/** What has happened and, while the escrow is on its usual course, what is to come. */
export function Timeline({ state: current, events }: { state: EscrowState; events: EscrowEvent[] }) {
  const { t } = useTranslation('escrow');
  const position = USUAL_COURSE.indexOf(current);
  const states = [
    ...events.map(({ state }) => state),
    ...(position < 0 ? [] : USUAL_COURSE.slice(position + 1)),
  ];

  return (
    <View role="list">
      {states.map((state, index) => {
        const event = events[index];
        const isLast = index === states.length - 1;
        return (
          <View key={state} accessible role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <Disc state={state} reached={Boolean(event)} />
              {!isLast && <View style={[styles.line, index < events.length - 1 && styles.travelled]} />}
            </View>
            <View style={[flex.fill, !isLast && styles.spaced]}>
              <Text variant={state === current ? 'strong' : 'body'} tone={event ? 'default' : 'secondary'}>
                {t(`states.${state}`)}
              </Text>
              <Hint>{event ? `${t(`by.${event.by}`)} · ${formatDateTime(event.at)}` : t('upcoming')}</Hint>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  disc: {
    width: sizes.icon.lg,
    height: sizes.icon.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  open: { borderWidth: sizes.border, borderColor: colors.outline, backgroundColor: colors.inset },
  line: { flex: 1, width: space.xxs, marginVertical: space.xs, backgroundColor: colors.borderStrong },
  travelled: { backgroundColor: colors.success },
  spaced: { paddingBottom: space.lg },
});
