import type { ReactElement } from 'react';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { Avatar, Column, Row, Text } from '../common';

export function UserHeading({ user }: { user: Schema<'UserSummary'> }): ReactElement {
  return (
    <Row>
      <Avatar name={user.name} size={48} />
      <Column gap="none" fill>
        <Text role="heading" variant="headline">
          {user.name}
        </Text>
        <Text variant="caption" color="muted">
          {joinDetails(user.accountNo, ...user.classNames)}
        </Text>
      </Column>
    </Row>
  );
}
