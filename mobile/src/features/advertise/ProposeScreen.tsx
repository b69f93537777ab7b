import { AD_LIMITS, AD_REQUEST_NOTE, cleanLine, MAX_OPEN_AD_REQUESTS } from '@marketplace/contract';
import { router } from 'expo-router';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ColourSwatches, LookChoice, PicturePicker } from '@/features/adAdmin';
import { AdBanner } from '@/features/ads';
import { createDrafts, EditorScreen, useEditor } from '@/features/editing';
import { call, useApiPages, type Uploads } from '@/services/api';
import { space } from '@/shared/tokens';
import { Card, FormField, haptic, Hint, Notice, showToast } from '@/shared/ui';
import { useMe } from '@/store/session';
import { blankProposal, proposalSchema, type ProposalForm, type ProposalValues } from './proposalForm';
import { TargetField } from './TargetField';

const drafts = createDrafts<ProposalValues>('adRequestDrafts');

function Preview({ form }: { form: ProposalForm }) {
  const { t } = useTranslation(['advertise', 'adAdmin']);
  const [advertiser, text, button, colour, imageUrl, picked] = useWatch({
    control: form.control,
    name: ['advertiser', 'text', 'button', 'colour', 'imageUrl', 'unsentPicture'],
  });
  return (
    <AdBanner
      ad={{
        advertiser: cleanLine(advertiser) || t('fields.advertiser'),
        text: cleanLine(text) || t('adAdmin:preview.text'),
        button: cleanLine(button) || null,
        imageUrl: picked?.decoded ? picked.uri : imageUrl || null,
        colour,
        altText: '',
        placeholder: '',
      }}
    />
  );
}

function Artwork({ form, uploads }: { form: ProposalForm; uploads: Uploads }) {
  const { t } = useTranslation('advertise');
  const { field, fieldState } = useController({ control: form.control, name: 'photoId' });
  const [colour, picked] = useWatch({ control: form.control, name: ['colour', 'unsentPicture'] });
  const setColour = (value: string | null) => form.setValue('colour', value);
  return (
    <>
      <LookChoice isLogo={colour !== null} onChange={setColour} />
      <PicturePicker
        isLogo={colour !== null}
        hasPicture={field.value !== ''}
        error={fieldState.error && (field.value ? fieldState.error.message : t('noPicture'))}
        picked={picked}
        onPick={(photo) => form.setValue('unsentPicture', photo)}
        onUploaded={({ id, url }) => {
          form.setValue('photoId', id, { shouldValidate: true });
          form.setValue('imageUrl', url);
        }}
        uploads={uploads}
      />
      {colour !== null && <ColourSwatches value={colour} onChange={setColour} />}
    </>
  );
}

/** Says so before the member has filled in a form that would be refused. */
function FullNotice() {
  const { t } = useTranslation('advertise');
  const { items } = useApiPages('listMyAdRequests', { query: {} }, { quiet: true });
  if (items.filter(({ answer }) => answer === 'waiting').length < MAX_OPEN_AD_REQUESTS) return null;
  const action = { label: t('seeMine'), onPress: () => router.dismissTo('/advertise') };
  return <Notice tone="warning" message={t('full', { most: MAX_OPEN_AD_REQUESTS })} action={action} />;
}

export function ProposeScreen() {
  const { t } = useTranslation('advertise');
  const { displayName } = useMe();
  const editor = useEditor({
    drafts,
    record: undefined,
    valuesOf: () => blankProposal(displayName),
    schema: proposalSchema,
    together: { photoId: ['imageUrl', 'unsentPicture'], listingId: ['listingTitle'] },
    create: (body) => call('requestAd', { body }),
    onSaved() {
      haptic('success');
      showToast(t('sent'));
    },
    leave: () => router.dismissTo('/advertise'),
  });
  const { form, uploads } = editor;

  return (
    <EditorScreen closes editor={editor} title={t('propose')} saveLabel={t('send')}>
      <FullNotice />
      <Preview form={form} />
      <Card style={styles.card}>
        <Artwork form={form} uploads={uploads} />
        {(['advertiser', 'text', 'button'] as const).map((name) => (
          <FormField
            key={name}
            form={form}
            name={name}
            label={t(`fields.${name}`)}
            max={AD_LIMITS[name].max}
          />
        ))}
      </Card>
      <TargetField form={form} />
      <Card style={styles.card}>
        <FormField
          form={form}
          name="note"
          label={t('fields.note')}
          hint={t('noteHint')}
          max={AD_REQUEST_NOTE.max}
          multiline
        />
      </Card>
      <Hint>{t('noCharge')}</Hint>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: space.lg } });
