import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Hint } from '@/shared/ui';

/** Leads straight to the system's prompt, so the explanation stands beside it: Apple allows no "Not now" between. */
export function LocateButton(press: { busy?: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <View>
      <Button
        variant="link"
        icon="navigate-outline"
        label={t('distance.useLocation')}
        style={styles.button}
        {...press}
      />
      <Hint>{t('location.message')}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
