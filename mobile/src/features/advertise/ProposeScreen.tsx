import { AD_LIMITS, AD_REQUEST_NOTE, MAX_OPEN_AD_REQUESTS } from '@marketplace/contract';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ArtworkPicker, DraftBanner } from '@/features/adAdmin';
import { createDrafts, EditorScreen, useEditor } from '@/features/editing';
import { call, useApiPages, type Uploads } from '@/services/api';
import { space } from '@/shared/tokens';
import { Card, FormField, haptic, Hint, Notice, showToast, usePicked } from '@/shared/ui';
import { useMe } from '@/store/session';
import { blankProposal, proposalSchema, type ProposalForm, type ProposalValues } from './proposalForm';
import { TargetField } from './TargetField';

const drafts = createDrafts<ProposalValues>('adRequestDrafts');

function Preview({ form }: { form: ProposalForm }) {
  const { t } = useTranslation('advertise');
  const draft = useWatch({ control: form.control, compute: (values) => ({ ...values }) });
  return <DraftBanner draft={draft} unnamed={t('fields.advertiser')} />;
}

function ArtworkField({ form, uploads }: { form: ProposalForm; uploads: Uploads }) {
  const { t } = useTranslation('advertise');
  const { value: photoId, error } = usePicked(form, 'photoId');
  const [colour, unsentPicture] = useWatch({ control: form.control, name: ['colour', 'unsentPicture'] });
  return (
    <ArtworkPicker
      colour={colour}
      photoId={photoId}
      unsentPicture={unsentPicture}
      error={error && (photoId ? error : t('noPicture'))}
      onChange={(name, value) => form.setValue(name, value, { shouldValidate: name === 'photoId' })}
      uploads={uploads}
    />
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
        <ArtworkField form={form} uploads={uploads} />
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
