import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { radii, spacing, useTheme, type Tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, IconTile, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

export interface StatusViewProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Further buttons. */
  children?: ReactNode;
}

/** The empty state of a search. */
export function getNoMatchesStatus(): StatusViewProps {
  return {
    icon: 'search',
    tone: 'neutral',
    title: t('common.noMatches'),
    message: t('common.noMatchesMessage'),
  };
}

/** An empty, failed or permission-denied state, centred in the free space. */
export function StatusView({ icon, tone, title, message, action, children }: StatusViewProps): ReactElement {
  return (
    <Column align="center" gap="xl" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={88} />
      <StatusText title={title} message={message} variant="figure" />
      {action && <Button compact style={styles.action} {...action} />}
      {children}
    </Column>
  );
}

/** A full-screen success. Its "Done" button goes in the screen's footer. */
export function ResultView({
  icon,
  title,
  message,
  children,
}: Omit<StatusViewProps, 'tone' | 'action'>): ReactElement {
  const palette = useTheme();
  return (
    <Column align="center" gap="xxl" style={styles.container}>
      <Animated.View
        entering={ZoomIn.springify()}
        style={[styles.circle, styles.halo, { backgroundColor: palette.tones.green.tint }]}
      >
        <View style={[styles.circle, styles.disc, { backgroundColor: palette.primary }]}>
          <Icon name={icon} size={48} colorValue={palette.onPrimary} />
        </View>
      </Animated.View>
      <StatusText title={title} message={message} variant="title" />
      {children}
    </Column>
  );
}

function StatusText(props: { title: string; message?: string; variant: 'title' | 'figure' }): ReactElement {
  return (
    <Column gap="sm" aria-live="polite" style={styles.text}>
      <Text role="heading" variant={props.variant} centered>
        {props.title}
      </Text>
      {!!props.message && (
        <Text color="muted" centered>
          {props.message}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  text: { maxWidth: 340, alignSelf: 'center' },
  action: { paddingHorizontal: spacing.xl },
  circle: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
  halo: { width: 148, height: 148 },
  disc: { width: 100, height: 100 },
});
