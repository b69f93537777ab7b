import { useTranslation } from 'react-i18next';
import { signOut } from '@/services/api';
import { Column, confirmDiscard, flex, IconButton, Row, Text } from '@/shared/ui';
import { usePhotoDraft } from './draft';
import { ProfileFormScreen } from './ProfileFormScreen';
import { useProfileEditor } from './useProfileEditor';

/** The first screen of a new member. Once a name is saved, the session gate moves on to the tabs. */
export function SetupScreen() {
  const { t } = useTranslation('profile');
  const editor = useProfileEditor();

  async function switchAccount() {
    const typedNothing = !editor.hasDraft() && !usePhotoDraft.getState().unsent;
    if (typedNothing || (await confirmDiscard())) await signOut();
  }

  // The title scrolls away with the form, which leaves a small phone room for the keyboard.
  return (
    <ProfileFormScreen editor={{ ...editor, restored: false }}>
      <Column gap="xs">
        <Row>
          <Text variant="title" heading={1} style={flex.fill}>
            {t('setupTitle')}
          </Text>
          <IconButton
            icon="log-out-outline"
            variant="inset"
            label={t('switchAccount')}
            onPress={() => void switchAccount()}
          />
        </Row>
        <Text tone="secondary">{t('setupHint')}</Text>
      </Column>
    </ProfileFormScreen>
  );
}
