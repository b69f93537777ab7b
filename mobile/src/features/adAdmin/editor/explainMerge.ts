import { isolate } from '@marketplace/contract';
import { i18n } from '@/shared/translations';
import { confirm } from '@/shared/ui';
import type { Merge } from './merge';

/** Says why the save was refused, and what the form holds now. */
export function explainMerge({ taken, clashes }: Merge): void {
  const t = i18n.getFixedT(null, 'adAdmin');
  const sentences = [
    taken.length > 0 && t('stale.taken', { fields: taken.map((field) => t(`fields.${field}`)).join(', ') }),
    ...clashes.map(({ field, theirs }) =>
      typeof theirs === 'string' && theirs !== '' && field !== 'photoId'
        ? t('stale.clashQuoted', { field: t(`fields.${field}`), theirs: isolate(theirs) })
        : t('stale.clash', { field: t(`fields.${field}`) }),
    ),
    t('stale.next'),
  ];
  void confirm({
    icon: 'git-merge-outline',
    title: t('stale.title'),
    message: sentences.filter(Boolean).join('\n\n'),
    confirmLabel: t('stale.review'),
    cancelLabel: null,
  });
}
