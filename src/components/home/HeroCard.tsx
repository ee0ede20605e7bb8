import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type GradientName } from '../../theme';
import {
  Button,
  Column,
  GradientCard,
  Icon,
  Row,
  Text,
  Touchable,
  type ButtonProps,
  type IconName,
} from '../common';

interface HeroCardProps {
  gradient: GradientName;
  icon: IconName;
  caption: string;
  title: string;
  subtitle: string;
  onPress(): void;
  action: ButtonProps;
}

/** The gradient card at the top of Home. */
export function HeroCard({
  gradient,
  icon,
  caption,
  title,
  subtitle,
  onPress,
  action,
}: HeroCardProps): ReactElement {
  return (
    <GradientCard gradient={gradient}>
      <Touchable onPress={() => onPress()}>
        <Row gap="sm" style={styles.caption}>
          <Icon name={icon} size={15} color="inverse" />
          <Text variant="captionStrong" color="inverse">
            {caption}
          </Text>
        </Row>
        <Column gap="none">
          <Text variant="title" color="inverse">
            {title}
          </Text>
          <Text color="inverse">{subtitle}</Text>
        </Column>
      </Touchable>
      <Button compact variant="inverse" style={styles.action} {...action} />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  caption: { marginBottom: spacing.sm },
  action: { marginTop: spacing.md },
});
