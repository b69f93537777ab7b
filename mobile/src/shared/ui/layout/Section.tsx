import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../tokens';
import { Hint, Text } from '../basics/Text';
import { Row } from './stacks';

interface SectionProps extends ViewProps {
  title: string;
  hint?: string;
  /** A small upper-case title, as over a group of menu rows. */
  quiet?: boolean;
  /** A link or badge opposite the title. */
  action?: ReactNode;
}

export function Section({ title, hint, quiet, action, style, children, ...props }: SectionProps) {
  return (
    <View {...props} style={[styles.section, quiet && styles.quiet, style]}>
      <Row wrap>
        <View style={styles.words}>
          <Text
            heading={2}
            variant={quiet ? 'overline' : 'subheading'}
            tone={quiet ? 'secondary' : 'default'}
          >
            {title}
          </Text>
          <Hint>{hint}</Hint>
        </View>
        {action}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, marginTop: space.sm },
  quiet: { gap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, gap: space.xxs },
});
