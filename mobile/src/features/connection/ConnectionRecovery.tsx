import { useIsMutating } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, space, TIGHT_TEXT_SCALE } from '@/shared/tokens';
import { announce, flex, IconDisc, ReadOnly, Row, Text, setScreensTop } from '@/shared/ui';
import { useOnline } from '@/store/connection';
import { useSession } from '@/store/session';

function Reconnecting({ changing }: { changing: boolean }) {
  const { t } = useTranslation('connection');
  const spoken = t('spoken');
  useEffect(() => announce(spoken), [spoken]);

  return (
    <Row role="region" aria-label={t('title')} gap="md" style={styles.panel}>
      <IconDisc icon="cloud-offline-outline" tone="gold" size="md" />
      <View style={flex.fill}>
        <Row>
          <Text variant="subheading" tone="onFill" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            {t('reconnecting')}
          </Text>
          <ActivityIndicator aria-hidden color={colors.onFill} />
        </Row>
        <Text variant="small" tone="onFill" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {t(changing ? 'inquiring' : 'readOnly')}
        </Text>
      </View>
    </Row>
  );
}

/**
 * The recovery screen takes the whole display and holds the current screen inside it, read-only. That
 * screen is never unmounted, so its cached content, scroll position and typed text all stay.
 */
export function ConnectionRecovery({ children }: { children: ReactNode }) {
  const signedIn = useSession((session) => session.me !== null);
  const recovering = !useOnline() && signedIn;
  const { t } = useTranslation('connection');
  const changing = useIsMutating() > 0;
  // The others, such as a payment, have no key and keep their own button busy.
  const calling = useIsMutating({ predicate: ({ options }) => Boolean(options.mutationKey) }) > 0;
  const insets = useSafeAreaInsets();
  const innerInsets = useMemo(() => (recovering ? { ...insets, top: 0 } : insets), [insets, recovering]);

  // Never collapsed: a change of style would otherwise move the native screens to a new parent.
  return (
    <View collapsable={false} style={[flex.fill, recovering && [styles.screen, { paddingTop: insets.top }]]}>
      <StatusBar style={recovering ? 'light' : 'dark'} />
      {recovering && <Reconnecting changing={changing} />}
      <View style={flex.fill} onLayout={({ nativeEvent }) => setScreensTop(nativeEvent.layout.y)}>
        <SafeAreaInsetsContext value={innerInsets}>
          <ReadOnly value={recovering}>{children}</ReadOnly>
        </SafeAreaInsetsContext>
      </View>
      {/* An action from a menu has no button left to show that it is under way. */}
      {calling && !recovering && (
        <View role="status" style={[styles.working, { top: insets.top + space.sm }]}>
          <ActivityIndicator aria-label={t('working')} color={colors.accent} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.navy },
  working: {
    position: 'absolute',
    alignSelf: 'center',
    padding: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    pointerEvents: 'none',
    ...shadows.raised,
  },
  panel: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    padding: space.lg,
  },
});
