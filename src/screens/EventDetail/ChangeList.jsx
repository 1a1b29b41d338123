import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { showErrorToast } from '../../components/showErrorToast';
import { Text } from '../../components/Text';
import { useAcknowledgeChanges } from '../../hooks/useAcknowledgeChanges';
import { useDisplayZone } from '../../hooks/useDisplayZone';
import { createStyleHook, spacing } from '../../theme';
import { getChangeTitle, listChangeLines } from './describeChange';

const COLLAPSED_CHANGE_COUNT = 3;

/** "What changed". It offers "Got it" only once every change is in view. */
export function ChangeList({ event, changes }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const acknowledgeChanges = useAcknowledgeChanges();
  const { timeZone } = useDisplayZone(event.venueTz);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownChanges = isExpanded ? changes : changes.slice(0, COLLAPSED_CHANGE_COUNT);

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" color="warning">
        {t('weekend.changes.title')}
      </Text>
      {shownChanges.map(change => (
        <View key={change.id}>
          <Text variant="rowTitle">{getChangeTitle(change)}</Text>
          {listChangeLines(change, timeZone).map(line => (
            <Text key={line} variant="caption">
              {line}
            </Text>
          ))}
        </View>
      ))}
      {shownChanges.length < changes.length ? (
        <Button
          isCompact
          label={t('weekend.changes.showAll', { count: changes.length })}
          onPress={() => setIsExpanded(true)}
        />
      ) : (
        <Button
          isCompact
          label={t('weekend.changes.dismiss')}
          onPress={() => acknowledgeChanges(event.id).catch(showErrorToast)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: { gap: spacing.sm, backgroundColor: colors.warningSurface },
}));
