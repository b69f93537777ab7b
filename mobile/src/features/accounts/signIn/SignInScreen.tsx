import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CommunityBrand, InviteNotice, Welcome } from '@/features/joining';
import { useServerInfo } from '@/services/api';
import { sizes, space } from '@/shared/tokens';
import { Button, Column, flex, Hint, Notice, Row, Screen, Text } from '@/shared/ui';
import { useCommunity } from '@/store/community';
import { useFollowedLink } from '@/store/destination';
import { setPreferences, usePreferences } from '@/store/preferences';
import { openLegalPage } from '../openLegalPage';
import { clientIdFor } from './attempt';
import { DemoEntries } from './DemoEntries';
import { DestinationNotice } from './DestinationNotice';
import { EndingNotice } from './EndingNotice';
import { GoogleButton } from './GoogleButton';
import { Promises } from './Promises';
import { useSignIn } from './useSignIn';

/** Under this height in lines of ordinary text, the promises would push the button out of sight. */
const ROOMY_HEIGHT = 700;
/** A welcome that needs more height than this would do the same, so it follows the button. */
const HEIGHT_PER_LETTER = 4;

export function SignInScreen() {
  const { t } = useTranslation(['signIn', 'common']);
  const info = useServerInfo();
  const followedLink = useFollowedLink();
  const { signIn, cancel, busyWith, failure } = useSignIn();
  const language = usePreferences((preferences) => preferences.language);
  const { height, fontScale } = useWindowDimensions();
  const welcome = useCommunity()?.welcome ?? '';
  // A community's own welcome takes the place of the promises.
  const roomy = !welcome && height / fontScale >= ROOMY_HEIGHT;
  const welcomeLeads = welcome.length * fontScale ** 2 * HEIGHT_PER_LETTER <= height;

  return (
    <Screen scroll contentStyle={styles.content}>
      <Column gap="sm" style={styles.brand}>
        <CommunityBrand>{welcomeLeads && <Welcome />}</CommunityBrand>
      </Column>

      {followedLink ? <DestinationNotice href={followedLink} /> : roomy && <Promises />}
      {!failure && <EndingNotice />}
      <InviteNotice />
      {failure && (
        <Notice
          tone="danger"
          title={t('failure.title')}
          message={failure.cause}
          action={{ label: t('common:retry'), onPress: failure.retry }}
        />
      )}

      <Column gap="sm">
        <GoogleButton busy={busyWith === 'google'} onPress={() => signIn('google')} />
        {busyWith ? (
          <Button variant="secondary" label={t('common:cancel')} onPress={cancel} />
        ) : (
          <Hint align="center">{t('newHere')}</Hint>
        )}
      </Column>

      {!welcomeLeads && <Welcome />}

      {info?.mode === 'local' && (
        <DemoEntries googleIsSimulated={!clientIdFor(info)} busyWith={busyWith} onEnter={signIn} />
      )}

      <Column gap="xxs" style={styles.footer}>
        <Text variant="caption" align="center">
          {t('legal')}
        </Text>
        <Row wrap gap="lg" style={flex.centre}>
          <Button variant="link" role="link" label={t('terms')} onPress={() => openLegalPage('terms')} />
          <Button variant="link" role="link" label={t('privacy')} onPress={() => openLegalPage('privacy')} />
          <Button
            variant="link"
            icon="language"
            label={t('otherLanguage')}
            onPress={() => setPreferences({ language: language === 'en' ? 'es' : 'en' })}
          />
        </Row>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: sizes.dialog + 2 * space.xl, paddingHorizontal: space.xl, paddingBottom: space.sm },
  brand: { marginTop: 'auto', paddingTop: space.lg, paddingBottom: space.sm },
  footer: { marginTop: 'auto' },
});
