import { router } from 'expo-router';
import { useMemo } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { serverUrl } from '@/shared/serverUrl';
import { i18n } from '@/shared/translations';
import { showToast, Text } from '@/shared/ui';
import { splitAtLinks } from '../links';

const SHARED_LISTING = /^https?:\/\/[^/]+\/listing\/([\da-f-]{36})$/;

function open(href: string) {
  const listingId = SHARED_LISTING.exec(href)?.[1];
  if (listingId && href === serverUrl(`/listing/${listingId}`)) router.push(`/listing/${listingId}`);
  else
    Linking.openURL(href).catch(() => showToast(i18n.t('cannotOpen', { ns: 'joining' }), { tone: 'danger' }));
}

export function MessageText({ body, mine }: { body: string; mine: boolean }) {
  const pieces = useMemo(() => splitAtLinks(body), [body]);
  const tone = mine ? 'onFill' : 'default';
  return (
    <Text selectable tone={tone}>
      {pieces.map(({ text, href }, index) =>
        href ? (
          <Text key={index} role="link" tone={tone} style={styles.link} onPress={() => open(href)}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
