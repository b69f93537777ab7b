import { StyleSheet } from 'react-native';
import { Text } from './Text';

/** Past these lengths, the display size would break a word or fill a small screen. */
const LONGEST_LARGE = { word: 12, name: 26 };

/** A community's name, with the last of several words in red. */
export function Wordmark({ name }: { name: string }) {
  const words = name.split(' ');
  const isShort =
    name.length <= LONGEST_LARGE.name && words.every(({ length }) => length <= LONGEST_LARGE.word);
  const look = { variant: isShort ? 'display' : 'title', align: 'center', allowFontScaling: false } as const;
  return (
    <Text {...look} heading={1} style={styles.name}>
      {words.length > 1 && `${words.slice(0, -1).join(' ')} `}
      <Text {...look} heading={false} tone={words.length > 1 ? 'primary' : 'default'}>
        {words.at(-1)}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: '100%' } });
