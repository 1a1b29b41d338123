import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ModalSheet } from './Sheet';
import { Text } from './Text';
import { useModalDismissal } from './useModalDismissal';

const ConfirmContext = createContext(null);

/** Wraps each screen, because iOS presents a modal only from the screen that is on top. */
export function ConfirmationProvider({ children }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState(null);
  const { modalProps, runAfterDismissal } = useModalDismissal();
  const confirm = useCallback(
    options => new Promise(resolve => setRequest({ ...options, resolve })),
    [],
  );

  const resolveRequest = isConfirmed =>
    runAfterDismissal(() => {
      setRequest(null);
      request.resolve(isConfirmed);
    });

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <ModalSheet
          {...modalProps}
          title={request.title}
          onClose={() => resolveRequest(false)}
          footer={
            <>
              <Button
                variant={request.isDestructive ? 'danger' : 'primary'}
                label={request.confirmLabel}
                onPress={() => resolveRequest(true)}
              />
              <Button
                variant="secondary"
                label={request.cancelLabel ?? t('common.cancel')}
                onPress={() => resolveRequest(false)}
              />
            </>
          }
        >
          <Text color="textMuted">{request.message}</Text>
        </ModalSheet>
      )}
    </ConfirmContext>
  );
}

/**
 * @returns {(options: { title: string, message: string, confirmLabel: string,
 *   cancelLabel?: string, isDestructive?: boolean }) => Promise<boolean>}
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
