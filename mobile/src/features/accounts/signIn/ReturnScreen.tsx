import { openURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CommunityBrand } from '@/features/joining';
import { useApiQuery } from '@/services/api';
import { EmptyState, flex, QueryView, Screen } from '@/shared/ui';
import { ANDROID_STATE, androidReturnLink } from './returnAddress';

/** Android shows this page only when it has not verified the App Link, which would open the app itself. */
function BackToAndroid({ answer }: { answer: string }) {
  const { t } = useTranslation('signIn', { keyPrefix: 'return' });
  return (
    <QueryView query={useApiQuery('getServerInfo')}>
      {({ appId }) => (
        <EmptyState
          icon="phone-portrait-outline"
          title={t('title')}
          hint={t('openAppHint')}
          action={{ label: t('openApp'), onPress: () => void openURL(androidReturnLink(answer, appId)) }}
        />
      )}
    </QueryView>
  );
}

/** Passes Google's answer to the window that opened this one, which then closes it. */
function BackToOpener() {
  const { t } = useTranslation('signIn', { keyPrefix: 'return' });
  const [passedOn] = useState(() => maybeCompleteAuthSession().type === 'success');
  if (passedOn) return <EmptyState icon="checkmark" tone="success" title={t('title')} hint={t('closing')} />;
  return (
    <EmptyState
      icon="time-outline"
      title={t('staleTitle')}
      hint={t('staleHint')}
      action={{ label: t('startAgain'), onPress: () => router.replace('/') }}
    />
  );
}

/** Where Google sends a browser back to, with its answer after the `#`. */
export function ReturnScreen() {
  const { '#': answer = '' } = useLocalSearchParams<{ '#'?: string }>();
  const forAndroid = new URLSearchParams(answer).get('state')?.startsWith(ANDROID_STATE);
  return (
    <Screen scroll contentStyle={flex.centre}>
      <CommunityBrand />
      {forAndroid ? <BackToAndroid answer={answer} /> : <BackToOpener />}
    </Screen>
  );
}
