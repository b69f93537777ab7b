import { missingProfileSteps } from '@marketplace/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Section } from '@/shared/ui';
import { Checklist } from './Checklist';
import { MemberCard } from './MemberCard';
import { PhotoStatus } from './photo/PhotoStatus';
import { Portrait } from './photo/Portrait';
import { previewOf, type ProfileForm } from './profileForm';
import type { ProfileEditor } from './useProfileEditor';

const usePreview = ({ control }: ProfileForm) => useWatch({ control, compute: previewOf });

/** The member's own Discover card, following every key. */
export function LiveCard({ before, form, photo }: ProfileEditor) {
  const { t } = useTranslation('profile');
  const member = { ...before, ...usePreview(form), photoUrl: photo.url };
  return (
    <Section quiet title={t(member.discoverable ? 'preview.title' : 'preview.hidden')}>
      <MemberCard
        member={member}
        portrait={<Portrait member={member} onPress={photo.choose} />}
        blanks={{ name: t('preview.name'), profession: t('preview.profession'), city: t('preview.city') }}
      />
      <PhotoStatus me={before} photo={photo} />
    </Section>
  );
}

/** Only for a profile that was incomplete when the form opened, so it never appears mid-edit. */
export function LiveChecklist({ before, form }: ProfileEditor) {
  const missing = missingProfileSteps(usePreview(form));
  return missingProfileSteps(before).length > 0 && <Checklist missing={missing} />;
}
