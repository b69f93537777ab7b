import type { AdReport } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AdBanner } from '@/features/ads';
import { space } from '@/shared/tokens';
import { Badge, Card, Column, KeyValueRow, Row, Text } from '@/shared/ui';
import { figureText } from '../words';

const FIGURES = ['views', 'clicks', 'clickRate'] as const;

/** Each banner as members saw it, with its own figures. */
export function Versions({ report: { advertiser, versions } }: { report: AdReport }) {
  const { t } = useTranslation('adAdmin');
  return (
    <Card role="group" aria-label={t('report.byVersion')}>
      <Text variant="strong" heading={3}>
        {t('report.byVersion')}
      </Text>
      <View style={styles.versions}>
        {versions.map((version) => (
          <Column
            key={version.id}
            gap="sm"
            role="group"
            aria-label={t('versions.number', { number: version.number })}
            style={styles.version}
          >
            <Row>
              <Text variant="bodyStrong">{t('versions.number', { number: version.number })}</Text>
              {!version.current && <Badge label={t('versions.replaced')} />}
            </Row>
            <AdBanner ad={{ ...version, advertiser }} />
            {FIGURES.map((name) => (
              <KeyValueRow key={name} label={t(`figures.${name}`)} value={figureText(name, version[name])} />
            ))}
          </Column>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  versions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xl },
  version: { flexGrow: 1, flexShrink: 1, flexBasis: 280, maxWidth: 400 },
});
