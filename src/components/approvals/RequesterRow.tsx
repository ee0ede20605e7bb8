import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useIsLargeText } from '../../theme';
import { Avatar, Badge, Column, Row, Text } from '../common';

interface RequesterRowProps {
  name: string;
  caption: string;
  badge: ComponentProps<typeof Badge>;
  /** Before the avatar. */
  leading?: ReactNode;
}

/** The head of an approval's card. With large text, the badge moves below the name. */
export function RequesterRow({ name, caption, badge, leading }: RequesterRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row>
      {leading}
      <Avatar name={name} />
      <Column gap="none" align="flex-start" fill>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
        {isLargeText && <Badge {...badge} />}
      </Column>
      {!isLargeText && <Badge {...badge} />}
    </Row>
  );
}
