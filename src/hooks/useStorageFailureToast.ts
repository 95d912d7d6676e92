import { useEffect } from 'react';
import { useToast } from '../components/toast/useToast';
import { useSession } from '../context/SessionContext';
import { useObservable } from './useObservable';

/** Tells the user when a record could not be read or written. */
export function useStorageFailureToast(): void {
  const { records, i18n } = useSession();
  const failure = useObservable(records.lastFailure);
  const showToast = useToast();

  useEffect(() => {
    if (failure) {
      showToast({ isError: true, message: i18n.t(`common.storageErrors.${failure.operation}`) });
    }
  }, [failure, i18n, showToast]);
}
