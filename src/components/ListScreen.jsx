import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Button } from './Button';
import { Screen } from './Screen';

/**
 * A screen of cards with an add button below them. `emptyState` replaces an empty list; other
 * props go to the `FlashList`, which restarts from the top when `listKey` changes.
 */
export function ListScreen({ header, addLabel, onAdd, emptyState, listKey, ...listProps }) {
  const isEmpty = listProps.data.length === 0;
  return (
    <Screen
      header={header}
      isScrollable={isEmpty}
      footer={<Button icon={Plus} label={addLabel} onPress={onAdd} />}
    >
      {isEmpty ? (
        emptyState
      ) : (
        <FlashList
          key={listKey}
          ItemSeparatorComponent={Separator}
          // Otherwise a row added at the top would land above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          {...listProps}
        />
      )}
    </Screen>
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.edge, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  separator: { height: spacing.sm },
});
