import { missingProfileSteps } from '@marketplace/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Section } from '@/shared/ui';
import { Checklist } from './Checklist';
import { MemberCard } from './MemberCard';
import { PhotoStatus } from './photo/PhotoStatus';
import { Portrait } from './photo/Portrait';
import { previewOf } from './profileForm';
import type { ProfileEditor } from './useProfileEditor';

/** The member's own Discover card and checklist, following every key. */
export function ProfilePreview({ before, form, photo }: ProfileEditor) {
  const { t } = useTranslation('profile');
  const values = useWatch({ control: form.control, compute: (all) => all });
  const { shown, missing } = previewOf(values);
  const member = { ...before, ...shown, photoUrl: photo.url };
  return (
    <Section quiet title={t(values.discoverable ? 'preview.title' : 'preview.hidden')}>
      <MemberCard
        member={member}
        portrait={<Portrait member={member} onPress={photo.choose} />}
        blanks={{ name: t('preview.name'), profession: t('preview.profession'), city: t('preview.city') }}
      />
      <PhotoStatus me={before} photo={photo} />
      {missingProfileSteps(before).length > 0 && <Checklist missing={missing} />}
    </Section>
  );
}
