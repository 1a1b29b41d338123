import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { BadgeRow, QueuedBadge } from '../../components/Badge';
import { Notice } from '../../components/Notice';
import { getHiddenReason } from '../../domain/memberView.js';
import { getMemberName } from '../../domain/members.js';

/** Says that the event is cancelled, a draft or not yet sent, or whose view of it this is. */
export function StatusNotice({ view, isViewAs }) {
  const { t } = useTranslation();
  const { event, membership } = view;
  const hiddenReason = isViewAs && getHiddenReason(view, membership);

  return (
    <>
      {isViewAs && (
        <Notice
          tone={hiddenReason ? 'warning' : 'accent'}
          icon={hiddenReason ? EyeOff : Eye}
          title={t('weekend.viewAs.title', { name: getMemberName(membership) })}
          message={t(`weekend.viewAs.${hiddenReason ?? 'visible'}`)}
        />
      )}
      {event.status === 'cancelled' && (
        <Notice tone="danger" icon={Ban} title={t('weekend.cancelledNotice')} />
      )}
      {event.status === 'draft' && !isViewAs && (
        <Notice tone="warning" icon={EyeOff} message={t('weekend.draftNotice')} />
      )}
      {event.isQueued && (
        <BadgeRow>
          <QueuedBadge />
        </BadgeRow>
      )}
    </>
  );
}
