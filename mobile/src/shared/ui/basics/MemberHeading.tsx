import type { MemberSummary } from '@marketplace/contract';
import type { ReactNode } from 'react';
import { flex } from '../layout/flex';
import { Column, Row } from '../layout/stacks';
import { Avatar } from './Avatar';
import { MemberName } from './MemberName';
import { Hint, Text } from './Text';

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
