import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ContentScrollView } from '../ContentScrollView';
import { EmptyState } from '../EmptyState';
import { SyncRefreshControl } from '../SyncRefreshControl';

/** The empty state of the workspace tab named `tab`. */
export function EmptyTab({ tab, icon, onAdd }) {
  const { t } = useTranslation();
  return (
    <ContentScrollView isFullHeight refreshControl={<SyncRefreshControl />}>
      <EmptyState
        icon={icon}
        title={t(`workspace.${tab}.emptyTitle`)}
        message={t(`workspace.${tab}.emptyMessage`)}
      >
        <Button label={t(`workspace.${tab}.emptyAction`)} onPress={onAdd} />
      </EmptyState>
    </ContentScrollView>
  );
}
