import type { MemberSummary } from '@marketplace/contract';
import type { ReactNode } from 'react';
import { Avatar, Column, flex, Hint, MemberName, Row, Text } from '@/shared/ui';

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
      <Column gap="xxs" style={flex.fill}>
        {name === member.displayName ? (
          <MemberName member={member} variant="bodyStrong" />
        ) : (
          <Text variant="bodyStrong">{name}</Text>
        )}
        <Hint>{detail}</Hint>
      </Column>
      {trailing}
    </Row>
  );
}
