import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { PanelItem } from '../../components/Panel';
import { SectionTitle } from '../../components/SectionTitle';
import { SPACING } from '../../theme/tokens';

/** A titled panel with a divider between its rows. */
export function SettingsSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <>
      <SectionTitle title={title} />
      {rows.map((row, index) => (
        <PanelItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </PanelItem>
      ))}
    </>
  );
}

/** A row that opens a screen or a sheet. */
export function LinkRow(props: ListRowProps): ReactElement {
  return <ListRow trailing={<Icon name="chevron-right" color="onSurfaceVariant" />} {...props} />;
}

/** A row's trailing button, aligned with the chevrons of the other rows. */
export function RefreshButton(props: {
  label: string;
  isDisabled: boolean;
  onPress(): void;
}): ReactElement {
  return <IconButton icon="refresh" color="primary" style={styles.refreshButton} {...props} />;
}

const styles = StyleSheet.create({ refreshButton: { marginRight: -SPACING.md } });
