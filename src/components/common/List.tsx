import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import {
  fixedColors,
  radii,
  spacing,
  useIsLargeText,
  useStyles,
  useTheme,
  type Palette,
  type Tone,
} from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** With `tone`, a leading icon tile. Otherwise pass `leading`. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Muted text before the chevron. */
  value?: string;
  /** Replaces the chevron. It must not be a control when the row has `onPress`: use `action`. */
  trailing?: ReactNode;
  /** A control beside the row's own touch target. */
  action?: ReactNode;
  onPress?(): void;
  /** Makes the row an option with a check mark. */
  selection?: { role: 'radio' | 'checkbox'; isSelected: boolean };
}

function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? 'green' : 'muted'}
    />
  );
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    subtitle,
    icon,
    tone = 'neutral',
    leading,
    value,
    trailing,
    action,
    onPress,
    selection,
  } = props;
  const styles = useStyles(buildStyles);
  const hasChevron = onPress && !trailing && !action && !selection;
  const isLargeText = useIsLargeText();
  const status = (
    <>
      {!!value && (
        <Text variant="caption" color="muted" style={!isLargeText && styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} size={subtitle ? 40 : 34} /> : leading}
      <Column gap="none" fill>
        <Text variant="bodyStrong">{title}</Text>
        {!!subtitle && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
        {isLargeText && <Row wrap>{status}</Row>}
      </Column>
      {!isLargeText && status}
      {selection && <SelectionMark isSelected={selection.isSelected} />}
      {hasChevron && <Icon name="chevron-forward" size={17} color="muted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={selection?.role ?? 'button'}
          aria-checked={selection?.isSelected}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps): ReactElement {
  const trackColor = { true: fixedColors.emerald, false: useTheme().mutedText };
  const control = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={trackColor}
      thumbColor={fixedColors.white}
    />
  );
  return <ListRow {...rowProps} action={control} />;
}

/** One row's share of a bordered card, so that a virtualised list can look like a `ListGroup`. */
export function ListCell(props: { isFirst: boolean; isLast: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.cell, props.isFirst && styles.firstCell, props.isLast && styles.lastCell]}>
      {!props.isFirst && <View style={styles.divider} />}
      {props.children}
    </View>
  );
}

/** A bordered card with a divider between its children. For short, fixed lists. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <ListCell isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCell>
      ))}
    </View>
  );
}

interface SectionHeaderProps {
  title: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isPending' | 'accessibilityLabel'>;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.sectionHeader}>
      <Text role="heading" variant="sectionLabel" color="muted">
        {title}
      </Text>
      {action && <Button {...action} variant="link" style={styles.sectionAction} />}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    content: {
      flex: 1,
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: 11,
    },
    value: { maxWidth: '55%', textAlign: 'right' },
    cell: {
      paddingHorizontal: 14,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    firstCell: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    lastCell: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
    divider: { height: 1, backgroundColor: palette.border },
    sectionHeader: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.md,
      marginTop: spacing.sm,
    },
    sectionAction: { marginVertical: -14 },
  });
