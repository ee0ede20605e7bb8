import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Column, IconButton, IconTile, Row, Text, type IconName } from '../common';

interface AuthHeaderProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The top of a signed-out screen that returns to sign-in. */
export function AuthHeader({ icon, title, message }: AuthHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const returnToSignIn = (): void => navigation.navigate('SignIn', undefined, { pop: true });
  return (
    <Column gap="sm" style={styles.header}>
      <Row style={styles.back}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={returnToSignIn} />
      </Row>
      <IconTile icon={icon} tone="blue" size={56} />
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <Text color="muted" aria-live="polite">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
  back: { marginLeft: -spacing.lg, marginTop: -spacing.lg, marginBottom: spacing.sm },
  title: { marginTop: spacing.sm },
});
