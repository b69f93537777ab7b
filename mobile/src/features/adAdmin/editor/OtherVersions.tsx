import { AD_LIMITS } from '@marketplace/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Uploads } from '@/services/api';
import { Button, Column, Divider, flex, Row, Text } from '@/shared/ui';
import { versionIn, type AdForm, type VersionValues } from './adForm';
import { Fold } from './controls';
import { LiveBanner } from './Preview';
import { ArtworkFields, WordsField } from './VersionFields';

export function OtherVersions({ form, uploads }: { form: AdForm; uploads: Uploads }) {
  const { t } = useTranslation('adAdmin');
  const others = useWatch({ control: form.control, name: 'otherVersions' });
  function keep(versions: VersionValues[]) {
    form.clearErrors('otherVersions');
    form.setValue('otherVersions', versions);
  }
  return (
    <Fold form={form} name="versions">
      <WordsField form={form} at="" name="altText" />
      {others.map((_, index) => {
        const [at, number] = [`otherVersions.${index}.` as const, index + 2];
        return (
          <Column key={index} gap="lg" role="group" aria-label={t('versions.number', { number })}>
            <Divider />
            <Row style={flex.spread}>
              <Text variant="strong" heading={3}>
                {t('versions.number', { number })}
              </Text>
              <Button
                variant="link"
                label={t('versions.remove')}
                onPress={() => keep(form.getValues('otherVersions').filter((__, other) => other !== index))}
              />
            </Row>
            <LiveBanner form={form} index={index} />
            <ArtworkFields form={form} at={at} uploads={uploads} />
            <WordsField form={form} at={at} name="text" />
            <WordsField form={form} at={at} name="button" />
            <WordsField form={form} at={at} name="altText" />
          </Column>
        );
      })}
      {others.length < AD_LIMITS.versions - 1 && (
        <Button
          size="small"
          variant="outline"
          icon="add"
          label={t('versions.add')}
          onPress={() => keep([...form.getValues('otherVersions'), versionIn(form.getValues())])}
        />
      )}
    </Fold>
  );
}
