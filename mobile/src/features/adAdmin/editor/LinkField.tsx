import { AD_TARGET_KINDS, adTargetPath, readAdLink, type AdTargetKind } from '@marketplace/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { serverUrl } from '@/shared/serverUrl';
import { ChoiceChips, Column, FieldFrame, FormField, MenuRow, RowGroup, usePicked } from '@/shared/ui';
import type { AdForm, AdValues } from './adForm';
import { TargetPicker } from './TargetPicker';

export function LinkField({ form }: { form: AdForm }) {
  const { t } = useTranslation('adAdmin');
  const [picking, setPicking] = useState<AdTargetKind>();
  const link = usePicked(form, 'link');
  const [kind, title] = useWatch({ control: form.control, name: ['linkKind', 'targetTitle'] });
  const reading = readAdLink(link.value, [serverUrl('/')]);

  function lead(linkKind: AdValues['linkKind'], address: string, targetTitle: string) {
    form.setValue('linkKind', linkKind);
    form.setValue('targetTitle', targetTitle);
    link.onChange(address);
    setPicking(undefined);
  }

  function choose(next: AdValues['linkKind']) {
    if (next !== 'web') setPicking(next);
    else if (kind !== 'web') lead('web', '', '');
  }

  function hint() {
    if (reading.target) return t('link.inApp');
    const [scheme, to] = reading.link?.split(/[:?]/) ?? [];
    if (scheme === 'tel' || scheme === 'mailto') return t(`link.${scheme}`, { to });
    return reading.link && reading.link !== link.value
      ? t('link.opens', { link: reading.link })
      : t('link.hint');
  }

  return (
    <Column gap="sm">
      <ChoiceChips
        label={t('fields.link')}
        value={kind}
        onChange={choose}
        options={(['web', ...AD_TARGET_KINDS] as const).map((value) => ({
          value,
          label: t(`targets.${value}`),
        }))}
      />
      {kind === 'web' ? (
        <FormField
          form={form}
          name="link"
          label={t('link.address')}
          hint={hint()}
          placeholder="example.com"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <FieldFrame label={t(`targets.${kind}`)} hint={t('link.inApp')} error={link.error}>
          <RowGroup>
            <MenuRow
              label={title || t('link.gone')}
              value={t('link.change')}
              onPress={() => setPicking(kind)}
            />
          </RowGroup>
        </FieldFrame>
      )}
      {picking && (
        <TargetPicker
          kind={picking}
          onClose={() => setPicking(undefined)}
          onPick={({ id, label }) => lead(picking, adTargetPath({ kind: picking, id }), label)}
        />
      )}
    </Column>
  );
}
