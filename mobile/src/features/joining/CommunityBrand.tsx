import { UNNAMED_COMMUNITY, type Photo } from '@marketplace/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '@/shared/tokens';
import { Column, Picture, Text, Wordmark } from '@/shared/ui';
import { useCommunity } from '@/store/community';
import { useFreshCommunity } from './useFreshCommunity';

export const Logo = ({ logo }: { logo: Photo }) => (
  <Picture uri={logo.thumbUrl} placeholder={logo.placeholder} contentFit="contain" style={styles.logo} />
);

export function Welcome() {
  const { t } = useTranslation('signIn');
  return (
    <Text tone="secondary" align="center" style={styles.welcome}>
      {useCommunity()?.welcome || t('tagline')}
    </Text>
  );
}

/** The community's logo and name, over its `children`. */
export function CommunityBrand({ children }: { children?: ReactNode }) {
  const { isPending } = useFreshCommunity();
  const community = useCommunity();
  if (!community && isPending) return null;
  return (
    <Column gap="sm" style={styles.brand}>
      {community?.logo && <Logo logo={community.logo} />}
      <Wordmark name={community?.name ?? UNNAMED_COMMUNITY} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center' },
  welcome: { maxWidth: '100%' },
  logo: {
    width: sizes.avatar.lg,
    height: sizes.avatar.lg,
    borderRadius: radii.xl,
    backgroundColor: colors.card,
  },
});
