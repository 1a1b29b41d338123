import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { getIssueMessage } from '../../i18n/messages';
import { useSubmitError } from '../form/useSubmitError';

/**
 * A form that calls the server. Unlike an editor it validates on submit, so that a half-typed
 * address or password is not called wrong.
 */
export function useAccountForm({ schema, defaultValues, fieldByErrorCode, onSubmit }) {
  const form = useForm({
    defaultValues,
    resolver: zodResolver(schema, { error: getIssueMessage }),
  });
  const { errorNotice, catchSubmitError } = useSubmitError(form, fieldByErrorCode);
  const runSingleFlight = useSingleFlight();
  const handleSubmit = () =>
    runSingleFlight(form.handleSubmit(values => catchSubmitError(() => onSubmit(values))));

  return {
    form,
    errorNotice,
    catchSubmitError,
    submitButtonProps: { isLoading: form.formState.isSubmitting, onPress: handleSubmit },
    lastFieldProps: { returnKeyType: 'go', onSubmitEditing: handleSubmit },
  };
}
