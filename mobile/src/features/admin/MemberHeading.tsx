import type { MemberSummary } from '@marketplace/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Column, MemberName, Row, Text } from '@/shared/ui';

interface MemberHeadingProps {
  member: MemberSummary;
  name?: string;
  detail?: string;
  trailing?: ReactNode;
}

export function MemberHeading({ member, name = member.displayName, detail, trailing }: MemberHeadingProps) {
  return (
    <Row gap="md">
      <Avatar member={member} />
      <Column gap="xxs" style={styles.words}>
        {name === member.displayName ? (
          <MemberName member={member} variant="bodyStrong" />
        ) : (
          <Text variant="bodyStrong">{name}</Text>
        )}
        {detail && (
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
