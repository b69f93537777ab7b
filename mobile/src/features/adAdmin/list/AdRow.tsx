import { AD_IMAGE_ASPECT, isolate, type AdminAd } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, space } from '@/shared/tokens';
import {
  Card,
  flex,
  Hint,
  IconButton,
  Picture,
  Row,
  showMenu,
  Tappable,
  Text,
  useCramped,
} from '@/shared/ui';
import { AdProgress } from '../AdProgress';
import { AdStatus } from '../AdStatus';
import { useIsDesk } from '../desk';
import { openAd } from '../links';
import { useAdActions } from '../useAdActions';

export function AdRow({ ad }: { ad: AdminAd }) {
  const { t } = useTranslation('adAdmin');
  const desk = useIsDesk();
  const cramped = useCramped();
  const actions = useAdActions(ad);
  return (
    <Card flush>
      <Tappable role="link" onPress={() => openAd(ad.id)} style={[styles.body, desk && styles.line]}>
        <Row gap="md" style={desk ? styles.subject : styles.clearOfMenu}>
          {!cramped && (
            <Picture
              uri={ad.imageUrl}
              contentFit={ad.colour ? 'contain' : 'cover'}
              style={[styles.picture, desk && styles.widePicture]}
            />
          )}
          <View style={flex.fill}>
            <Text variant="strong" numberOfLines={2}>
              {ad.advertiser}
            </Text>
            <Hint numberOfLines={3}>{ad.text}</Hint>
          </View>
        </Row>
        <View style={desk && flex.fill}>
          <AdStatus ad={ad} />
        </View>
        <View style={desk && flex.fill}>
          <AdProgress ad={ad} />
        </View>
      </Tappable>
      <View style={[styles.menu, desk && styles.centred]}>
        <IconButton
          icon="ellipsis-horizontal"
          variant="muted"
          label={t('actions.for', { advertiser: isolate(ad.advertiser) })}
          onPress={() => showMenu({ title: ad.advertiser, actions: Object.values(actions) })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, padding: space.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xl, paddingRight: sizes.touch + space.xl },
  clearOfMenu: { paddingRight: sizes.touch - space.md },
  subject: { flex: 2 },
  picture: { height: sizes.avatar.md, aspectRatio: 1.5, borderRadius: radii.sm },
  widePicture: { aspectRatio: AD_IMAGE_ASPECT },
  menu: { position: 'absolute', top: space.sm, right: space.xs },
  centred: { bottom: space.sm, right: space.sm, justifyContent: 'center' },
});
