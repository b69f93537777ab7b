import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/services/api';
import {
  Card,
  type Choice,
  Column,
  RowGroup,
  Screen,
  Section,
  SegmentedControl,
  SwitchRow,
  Text,
} from '@/shared/ui';
import { type Preferences, setPreferences, usePreferences } from '@/store/preferences';
import { setMe, useMe } from '@/store/session';

/** Each in its own tongue, so that a member who is lost in the other can find theirs. */
const LANGUAGES: Choice<Preferences['language']>[] = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

function DevicePreferences() {
  const { t } = useTranslation('me', { keyPrefix: 'preferences' });
  const { notifications, unit, language } = usePreferences();
  const units: Choice<Preferences['unit']>[] = [
    { value: 'km', label: t('km') },
    { value: 'mi', label: t('mi') },
  ];

  return (
    <Section quiet title={t('device')}>
      <Card>
        <SwitchRow
          label={t('notifications')}
          hint={t('notificationsHint')}
          value={notifications}
          onChange={(on) => setPreferences({ notifications: on })}
        />
        <Column gap="sm">
          <Text variant="bodyStrong">{t('unit')}</Text>
          <SegmentedControl
            label={t('unit')}
            options={units}
            value={unit}
            onChange={(chosen) => setPreferences({ unit: chosen })}
          />
        </Column>
        <Column gap="sm">
          <Text variant="bodyStrong">{t('language')}</Text>
          <SegmentedControl
            label={t('language')}
            options={LANGUAGES}
            value={language}
            onChange={(chosen) => setPreferences({ language: chosen })}
          />
        </Column>
      </Card>
    </Section>
  );
}

/** Each switch moves at once, and moves back if the server does not take the change. */
function PrivacyPreferences() {
  const { t } = useTranslation('me', { keyPrefix: 'preferences' });
  const me = useMe();
  // Each takes only its own field from the answer, since the two answers can cross.
  const profile = useApiMutation('updateMe', {
    onSuccess: ({ discoverable }) => setMe({ ...me, discoverable }),
  });
  const ads = useApiMutation('updatePreferences', {
    onSuccess: ({ personalisedAds }) => setMe({ ...me, personalisedAds }),
  });
  const discoverable = profile.isPending ? profile.variables.body.discoverable : me.discoverable;

  return (
    <Section quiet title={t('privacy')}>
      <RowGroup>
        <SwitchRow
          label={t('hide')}
          hint={t('hideHint')}
          value={!discoverable}
          disabled={profile.isPending}
          onChange={(hidden) => profile.mutate({ body: { discoverable: !hidden } })}
        />
        <SwitchRow
          label={t('ads')}
          hint={t('adsHint')}
          value={ads.isPending ? ads.variables.body.personalisedAds : me.personalisedAds}
          disabled={ads.isPending}
          onChange={(personalisedAds) => ads.mutate({ body: { personalisedAds } })}
        />
      </RowGroup>
    </Section>
  );
}

export function PreferencesScreen() {
  const { t } = useTranslation('me');
  return (
    <Screen scroll title={t('preferences.title')}>
      <DevicePreferences />
      <PrivacyPreferences />
    </Screen>
  );
}
