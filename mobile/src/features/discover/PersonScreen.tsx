import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenChat } from '@/features/chat';
import { MemberListings } from '@/features/market';
import { askToReport, useBlock } from '@/features/reports';
import { useApiQuery } from '@/services/api';
import { useDeviceLocation } from '@/services/location';
import {
  Button,
  FallbackScreen,
  IconButton,
  isGone,
  QueryFallback,
  Screen,
  showMenu,
  SkeletonRows,
} from '@/shared/ui';
import { useOnline } from '@/store/connection';
import { useMe } from '@/store/session';
import { findPersonCard } from './findPersonCard';
import { PersonDetails, PersonSkeleton, type KnownPerson } from './PersonDetails';

function Profile({ person, rest }: { person: KnownPerson; rest?: ReactNode }) {
  const { t } = useTranslation(['discover', 'common', 'profile']);
  const isMe = useMe().id === person.id;
  const online = useOnline();
  const openChat = useOpenChat();
  const block = useBlock();

  const openMenu = () =>
    showMenu({
      title: person.displayName,
      actions: [
        {
          label: t('person.report'),
          icon: 'flag-outline',
          disabled: !online,
          onPress: () => askToReport('member', person.id),
        },
        {
          label: t('block.action'),
          icon: 'ban-outline',
          destructive: true,
          disabled: !online,
          onPress: () => void block(person),
        },
      ],
    });

  return (
    <Screen
      title={t('person.title')}
      actions={!isMe && <IconButton icon="ellipsis-horizontal" label={t('common:more')} onPress={openMenu} />}
      footer={
        isMe ? (
          <Button variant="outline" label={t('profile:editTitle')} href="/profile/edit" />
        ) : (
          <Button
            icon="chatbubble-outline"
            label={t('person.message')}
            onPress={() => openChat({ memberId: person.id })}
          />
        )
      }
    >
      <MemberListings
        memberId={person.id}
        header={
          <>
            <PersonDetails person={person} />
            {rest}
          </>
        }
      />
    </Screen>
  );
}

/** A member's public profile. One that has gone says so, even if a copy is cached. */
export function PersonScreen() {
  const { t } = useTranslation('discover', { keyPrefix: 'person' });
  const { id } = useLocalSearchParams<{ id: string }>();
  const { near } = useDeviceLocation();
  const person = useApiQuery('getPerson', { params: { id } }, { near });
  if (person.data && !isGone(person)) return <Profile person={person.data} />;
  const card = !isGone(person) && findPersonCard(id);
  if (card)
    return (
      <Profile person={card} rest={<QueryFallback query={person} skeleton={<SkeletonRows count={1} />} />} />
    );

  const findOthers = { label: t('goneAction'), onPress: () => router.dismissTo('/') };
  const gone = { icon: 'person-outline', title: t('gone'), action: findOthers } as const;
  return <FallbackScreen title={t('title')} query={person} skeleton={<PersonSkeleton />} gone={gone} />;
}
