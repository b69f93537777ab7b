import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Text } from './Text';

/** The product's name on two lines, the last word in red. */
export function Wordmark() {
  const { t } = useTranslation();
  const name = t('appName');
  const lastSpace = name.lastIndexOf(' ');
  return (
    <View accessible role="heading" aria-level={1} aria-label={name}>
      <Text variant="display" align="center" allowFontScaling={false}>
        {name.slice(0, lastSpace)}
      </Text>
      <Text variant="display" align="center" tone="primary" allowFontScaling={false}>
        {name.slice(lastSpace + 1)}
      </Text>
    </View>
  );
}
