import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { PanelItem } from '../../components/Panel';

export const COLLAPSED_ROW_COUNT = 5;
/** Hiding fewer rows saves little more space than the button takes. */
const MIN_HIDDEN_ROW_COUNT = 3;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
  testID: string;
}

/** A panel with the first few of a short list's rows, and a button for the others. */
export function ExpandableList<Item>({
  items,
  renderItem,
  testID,
}: ExpandableListProps<Item>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = items.length - COLLAPSED_ROW_COUNT;
  const isExpandable = hiddenCount >= MIN_HIDDEN_ROW_COUNT;
  const visibleItems = isExpandable && !isExpanded ? items.slice(0, COLLAPSED_ROW_COUNT) : items;
  return (
    <View testID={testID}>
      {visibleItems.map((item, index) => (
        <PanelItem
          key={index}
          isFirst={index === 0}
          isLast={!isExpandable && index === items.length - 1}
        >
          {renderItem(item)}
        </PanelItem>
      ))}
      {isExpandable && (
        <PanelItem isFirst={false} isLast>
          <Button
            label={isExpanded ? 'Show fewer' : `Show ${hiddenCount} more`}
            variant="text"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </PanelItem>
      )}
    </View>
  );
}
