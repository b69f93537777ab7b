import {
  DEFAULT_POINT_VALUES,
  missingProfileSteps,
  PROFILE_STEPS,
  type ProfileStep,
} from '@marketplace/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '@/services/api';
import { colors, space } from '@/shared/tokens';
import { Button, Card, flex, Icon, IconButton, ProgressBar, Row, Text } from '@/shared/ui';
import { createAccountStore } from '@/store/accountStore';
import { useMe } from '@/store/session';

interface ChecklistProps {
  missing: ProfileStep[];
  onDismiss?: () => void;
  children?: ReactNode;
}

/** What still stands between the member and the points for a complete profile. */
export function Checklist({ missing, onDismiss, children }: ChecklistProps) {
  const { t } = useTranslation('profile');
  const total = PROFILE_STEPS.length;
  const done = total - missing.length;
  const complete = missing.length === 0;
  const reward = useApiQuery('getProfileReward', {}, { quiet: true }).data;
  const points = reward?.points ?? DEFAULT_POINT_VALUES.profileComplete;
  return (
    <Card style={styles.card}>
      <Row>
        <Icon name="trophy" tone={complete ? 'success' : 'warning'} />
        <Text variant="bodyStrong" aria-live="polite" style={flex.fill}>
          {points > 0
            ? t(complete ? 'checklist.ready' : 'checklist.title', { points })
            : t('checklist.titleAfterReward')}
        </Text>
        {onDismiss && (
          <IconButton
            icon="close"
            variant="muted"
            label={t('checklist.dismiss')}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </Row>
      <ProgressBar
        value={done / total}
        label={t('checklist.progress', { done, total })}
        color={complete ? colors.success : colors.gold}
      />
      <View role="list" style={styles.steps}>
        {PROFILE_STEPS.map((name) => {
          const step = t(`checklist.steps.${name}`);
          const isMissing = missing.includes(name);
          return (
            <Row
              key={name}
              accessible
              role="listitem"
              aria-label={t(isMissing ? 'checklist.missing' : 'checklist.done', { step })}
              gap="xs"
            >
              <Icon
                name={isMissing ? 'ellipse-outline' : 'checkmark-circle'}
                size="sm"
                tone={isMissing ? 'secondary' : 'success'}
              />
              <Text variant="small" tone={isMissing ? 'secondary' : 'success'}>
                {step}
              </Text>
            </Row>
          );
        })}
      </View>
      {children}
    </Card>
  );
}

const useChecklist = createAccountStore('profileChecklist', () => ({ dismissed: false }));

/** The checklist as a reminder on Me, until it is finished or dismissed. */
export function ProfileChecklistCard() {
  const { t } = useTranslation('profile');
  const missing = missingProfileSteps(useMe());
  const { dismissed } = useChecklist();
  if (dismissed || missing.length === 0) return null;
  return (
    <Checklist missing={missing} onDismiss={() => void useChecklist.setState({ dismissed: true })}>
      <Button variant="outline" size="small" label={t('checklist.finish')} href="/profile/edit" />
    </Checklist>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  dismiss: { margin: -space.md, marginLeft: 0 },
  steps: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
});
