import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { Avatar, Badge, Card, Column, Row, Text } from '../common';

interface ProfileCardProps {
  user: Schema<'Account'>['user'];
  /** A further badge beside the role. */
  children?: ReactNode;
}

export function ProfileCard({ user, children }: ProfileCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Avatar name={user.name} size={60} />
        <Column gap="xs" fill>
          <Row gap="sm" justify="space-between" wrap>
            <Text variant="headline" style={styles.bounded}>
              {user.name}
            </Text>
            <Row gap="xs" wrap style={styles.bounded}>
              <Badge label={t(`common.roles.${user.role}`)} tone="blue" />
              {children}
            </Row>
          </Row>
          <Text variant="caption" color="muted">
            {joinDetails(user.accountNo, ...user.classNames)}
            {user.phoneMasked && `\n${user.phoneMasked}`}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ bounded: { maxWidth: '100%' } });
