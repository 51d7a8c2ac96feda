import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { commonText } from '../../locales/en/common';
import { layoutStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Card, Divider } from './Card';
import { Icon, type IconName, IconTile } from './Icon';
import { Touchable } from './Touchable';

/** Puts a divider between each of its children. */
export function DividedList({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of divided rows, under an optional caption. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText variant="labelStrong" color="textSecondary" role="heading" style={styles.groupTitle}>
          {title}
        </AppText>
      )}
      <Card style={styles.groupCard}>
        <DividedList>{children}</DividedList>
      </Card>
    </View>
  );
}

type RowTextProps = { title: string; detail?: string; isDestructive?: boolean; children?: ReactNode };

/** A title over an optional detail line, filling the rest of a row. */
export function RowText({ title, detail, isDestructive, children }: RowTextProps) {
  return (
    <View style={layoutStyles.fill}>
      <AppText color={isDestructive ? 'danger' : 'textPrimary'}>{title}</AppText>
      {children}
      {detail !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

export type ListRowProps = {
  icon: IconName;
  title: string;
  detail?: string;
  value?: string;
  onPress(): void;
  isDestructive?: boolean;
  /** Shows a lock in place of the chevron. */
  isLocked?: boolean;
  /** Replaces the chevron. Pass null for nothing. */
  accessory?: ReactNode;
};

export function ListRow({
  icon,
  title,
  detail,
  value,
  onPress,
  isDestructive,
  isLocked,
  accessory,
}: ListRowProps) {
  const label = [title, value, isLocked && commonText.premium].filter(Boolean).join(', ');
  const isValueStacked = useIsLargeText() && value !== undefined;
  return (
    <Touchable label={label} accessibilityHint={detail} onPress={() => onPress()} style={styles.listRow}>
      <IconTile name={icon} color={isDestructive ? 'danger' : 'accentText'} />
      <RowText title={title} detail={detail} isDestructive={isDestructive}>
        {isValueStacked && (
          <AppText variant="label" color="textSecondary">
            {value}
          </AppText>
        )}
      </RowText>
      {value !== undefined && !isValueStacked && (
        <AppText variant="label" color="textSecondary" align="right" style={styles.listValue}>
          {value}
        </AppText>
      )}
      {accessory === undefined ? (
        <Icon name={isLocked ? 'lock-closed-outline' : 'chevron-forward'} size={18} color="textSecondary" />
      ) : (
        accessory
      )}
    </Touchable>
  );
}

/** A read-only label and value. */
export function ValueRow({ label, value, isStale }: { label: string; value: string; isStale?: boolean }) {
  return (
    <View style={layoutStyles.spreadRow} accessible>
      <AppText variant="label" color="textSecondary" style={layoutStyles.shrink}>
        {label}
      </AppText>
      <AppText
        variant="labelStrong"
        color={isStale ? 'textSecondary' : 'textPrimary'}
        style={layoutStyles.shrink}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  groupTitle: { marginLeft: 6, marginTop: 4 },
  groupCard: { paddingVertical: 4, paddingHorizontal: 16 },
  listRow: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  listValue: { maxWidth: '38%' },
});
