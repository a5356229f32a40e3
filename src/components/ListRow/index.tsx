import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AccessibleRow } from '../AccessibleRow';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';

interface ListRowProps {
  icon: LucideIcon;
  title: string;
  /** Truncates `title` in the middle instead of wrapping it. */
  isTitleSingleLine?: boolean;
  subtitle?: string;
  onPress?: () => void;
  isDestructive?: boolean;
  /** Defaults to a chevron on a row that can be pressed; null shows nothing. */
  trailing?: ReactNode;
}

export function ListRow({
  icon,
  title,
  isTitleSingleLine = false,
  subtitle,
  onPress,
  isDestructive = false,
  trailing = onPress && (
    <Icon icon={ChevronRight} color="textMuted" size={18} />
  ),
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <AccessibleRow onPress={onPress} style={styles.row}>
      {!isLargeText && <IconTile icon={icon} isDestructive={isDestructive} />}
      <View style={styles.text}>
        <AppText
          variant="label"
          color={isDestructive ? 'danger' : 'text'}
          numberOfLines={isTitleSingleLine ? 1 : undefined}
          ellipsizeMode="middle"
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </AccessibleRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  text: { flex: 1, gap: 2 },
});
