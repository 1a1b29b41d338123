import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Button } from './Button';
import { List } from './List';
import { Screen } from './Screen';

/**
 * A screen of cards with an add button below them. `emptyState` replaces an empty list; other
 * props go to the `List`, which restarts from the top when `listKey` changes.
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
        <List
          key={listKey}
          ItemSeparatorComponent={Separator}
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
