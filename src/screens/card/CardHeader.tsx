import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { StackHeader } from '../../components/ScreenHeader';
import { makeStyles } from '../../theme/makeStyles';

interface CardHeaderProps {
  title: string;
  /** True once the content has scrolled: the header becomes opaque and shows the title. */
  isCollapsed: boolean;
  onFlip?(): void;
}

export function CardHeader({ title, isCollapsed, onFlip }: CardHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.header, isCollapsed && styles.collapsedHeader]}>
      <StackHeader title={isCollapsed ? title : undefined}>
        {onFlip && !isCollapsed && (
          <IconButton icon="rotate-3d-variant" label="Flip card" onPress={onFlip} />
        )}
      </StackHeader>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  collapsedHeader: {
    pointerEvents: 'auto',
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
}));
