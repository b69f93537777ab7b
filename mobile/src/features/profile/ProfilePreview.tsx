import { missingProfileSteps } from '@marketplace/contract';
import { memo, useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Section } from '@/shared/ui';
import { Checklist } from './Checklist';
import { MemberCard } from './MemberCard';
import { PhotoStatus } from './photo/PhotoStatus';
import { Portrait } from './photo/Portrait';
import { previewOf, type ProfileValues } from './profileForm';
import type { ProfileEditor } from './useProfileEditor';

const missingSteps = (values: ProfileValues) => missingProfileSteps(previewOf(values));

interface OwnCardProps extends Pick<ProfileEditor, 'before' | 'photo'> {
  preview: ReturnType<typeof previewOf>;
}

const OwnCard = memo(function OwnCard({ before, photo, preview }: OwnCardProps) {
  const { t } = useTranslation('profile');
  const member = {
    ...before,
    ...preview,
    photoUrl: photo.url,
    verified: before.verified && preview.displayName === before.displayName,
  };
  return (
    <Section quiet title={t(member.discoverable ? 'preview.title' : 'preview.hidden')}>
      <MemberCard
        member={member}
        portrait={<Portrait member={member} onPress={photo.choose} />}
        blanks={{
          name: t('preview.name'),
          profession: t('preview.profession'),
          city: t('preview.city'),
          interests: t('interests.chosen'),
        }}
      />
      <PhotoStatus me={before} photo={photo} />
    </Section>
  );
});

/** The member's own Discover card. It follows every key, once the input itself has been drawn. */
export function LiveCard({ before, form, photo }: ProfileEditor) {
  const preview = useDeferredValue(useWatch({ control: form.control, compute: previewOf }));
  return <OwnCard before={before} photo={photo} preview={preview} />;
}

const MemoisedChecklist = memo(Checklist);

/** Only for a profile that was incomplete when the form opened, so it never appears mid-edit. */
export function LiveChecklist({ before, form }: ProfileEditor) {
  const missing = useDeferredValue(useWatch({ control: form.control, compute: missingSteps }));
  return missingProfileSteps(before).length > 0 && <MemoisedChecklist missing={missing} />;
}
