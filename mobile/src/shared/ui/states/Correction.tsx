import { isolate } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '../../tokens';
import { Notice } from './Notice';

interface CorrectionProps {
  /** The pages of a search. */
  pages?: { correctedTo?: string }[];
  style?: StyleProp<ViewStyle>;
}

/** Says that a search's spelling was corrected, if it was. */
export function Correction({ pages, style }: CorrectionProps) {
  const { t } = useTranslation();
  const words = pages?.[0]?.correctedTo;
  if (!words) return null;
  const message = t('correctedTo', { words: isolate(words) });
  return <Notice message={message} style={[styles.notice, style]} />;
}

const styles = StyleSheet.create({ notice: { marginBottom: space.md } });
