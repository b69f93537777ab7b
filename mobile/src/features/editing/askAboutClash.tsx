import { isolate } from '@marketplace/contract';
import { i18n } from '@/shared/translations';
import { Button, Dialog, present } from '@/shared/ui';

export interface Clash {
  label: string;
  /** The other value in words. Left out for what words cannot show, such as a picture. */
  theirs?: string;
}

/** Resolves to whose value the field gets, or to undefined if the question is closed. */
export const askAboutClash = ({ label, theirs }: Clash) =>
  present<'mine' | 'theirs' | undefined>((finish) => (
    <Dialog
      icon="git-merge-outline"
      title={i18n.t('editor.clash.title', { label })}
      message={
        theirs
          ? i18n.t('editor.clash.nowSays', { theirs: isolate(theirs) })
          : i18n.t(theirs === '' ? 'editor.clash.nowEmpty' : 'editor.clash.changed')
      }
      onClose={() => finish(undefined)}
    >
      <Button variant="outline" label={i18n.t('editor.clash.keepMine')} onPress={() => finish('mine')} />
      <Button variant="outline" label={i18n.t('editor.clash.keepTheirs')} onPress={() => finish('theirs')} />
      <Button variant="secondary" label={i18n.t('unsaved.keep')} onPress={() => finish(undefined)} />
    </Dialog>
  ));
