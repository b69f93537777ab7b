import { COMMUNITY_LIMITS, JOINING_MODES, type Community } from '@marketplace/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createDrafts, EditorScreen, useEditor } from '@/features/editing';
import { CurrencyButton, defaultCurrency } from '@/features/market';
import { CityPicker } from '@/features/profile';
import { call, useApiQuery } from '@/services/api';
import {
  ChoiceChips,
  FallbackScreen,
  FieldFrame,
  FormField,
  goBack,
  Row,
  showToast,
  usePicked,
} from '@/shared/ui';
import {
  communityForm,
  townLabel,
  valuesOf,
  type CommunityForm,
  type CommunityValues,
} from './communityForm';
import { LogoField } from './LogoField';

const drafts = createDrafts<CommunityValues>('communityDraft');

function HomeTownField({ form }: { form: CommunityForm }) {
  const { t } = useTranslation('joining', { keyPrefix: 'settings' });
  const { field, fieldState } = useController({ control: form.control, name: 'typedTown' });
  const chosen = usePicked(form, 'homeTownId');

  function set(typedTown: string, homeTownId: number | null) {
    chosen.onChange(homeTownId);
    field.onChange(typedTown);
  }

  return (
    <CityPicker
      ref={field.ref}
      label={t('homeTown')}
      hint={t('homeTownHint')}
      error={fieldState.error?.message}
      value={field.value}
      settled={chosen.value !== null}
      onChangeText={(typed) => set(typed, null)}
      onPick={(town) => set(townLabel(town), town.id)}
    />
  );
}

function Choices({ form, waiting }: { form: CommunityForm; waiting: number }) {
  const { t } = useTranslation('joining', { keyPrefix: 'settings' });
  const [currency, joining] = [usePicked(form, 'currency'), usePicked(form, 'joining')];
  const letsIn = joining.value === 'open' && waiting > 0;
  return (
    <>
      <FieldFrame label={t('currency')} hint={t('currencyHint')}>
        <Row>
          <CurrencyButton value={currency.value ?? defaultCurrency()} onChange={currency.onChange} />
        </Row>
      </FieldFrame>
      <ChoiceChips
        label={t('joining')}
        hint={letsIn ? t('letsIn', { count: waiting }) : t(`modeHints.${joining.value}`)}
        options={JOINING_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
        {...joining}
      />
    </>
  );
}

function SettingsForm({ community, waiting }: { community: Community; waiting: number }) {
  const { t } = useTranslation('joining', { keyPrefix: 'settings' });
  const editor = useEditor({
    drafts,
    record: community,
    valuesOf: (record = community) => valuesOf(record),
    suggested: community.currency ? {} : { currency: defaultCurrency() },
    schema: communityForm,
    together: { logoId: ['logo'], homeTownId: ['homeTown', 'typedTown'] },
    reread: () => call('getCommunity'),
    update: (body) => call('updateCommunity', { body }),
    clashes: (theirs) => ({
      name: { label: t('name'), theirs: theirs.name },
      logoId: { label: t('logo') },
      welcome: { label: t('welcome'), theirs: theirs.welcome },
      contact: { label: t('contact'), theirs: theirs.contact },
      homeTownId: { label: t('homeTown'), theirs: theirs.typedTown },
      currency: { label: t('currency'), theirs: theirs.currency ?? '' },
    }),
    onSaved: () => showToast(t('saved')),
    leave: goBack,
  });
  const { form } = editor;

  return (
    <EditorScreen title={t('title')} editor={editor}>
      <FormField
        form={form}
        name="name"
        label={t('name')}
        placeholder={t('nameExample')}
        max={COMMUNITY_LIMITS.name.max}
        autoCapitalize="words"
      />
      <LogoField form={form} uploads={editor.uploads} />
      <FormField
        form={form}
        name="welcome"
        label={t('welcome')}
        hint={t('welcomeHint')}
        max={COMMUNITY_LIMITS.welcome.max}
        multiline
      />
      <FormField
        form={form}
        name="contact"
        label={t('contact')}
        hint={t('contactHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <HomeTownField form={form} />
      <Choices form={form} waiting={waiting} />
    </EditorScreen>
  );
}

export function CommunitySettingsScreen() {
  const { t } = useTranslation('joining', { keyPrefix: 'settings' });
  const settings = useApiQuery('getCommunitySettings');
  if (!settings.data) return <FallbackScreen title={t('title')} query={settings} />;
  return <SettingsForm community={settings.data} waiting={settings.data.waiting} />;
}
