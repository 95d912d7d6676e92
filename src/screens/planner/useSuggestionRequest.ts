import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/toast/useToast';
import { useApiErrorMessage } from '../../hooks/useApiErrorMessage';
import { useIsOnline } from '../../hooks/useDeviceState';

export interface SuggestionRequest {
  isPending: boolean;
  /** Runs `request`. A failure shows a toast that offers a retry. */
  startRequest: <Result>(
    request: (signal: AbortSignal) => Promise<Result>,
    onSuccess: (result: Result) => void,
  ) => void;
}

/** Tracks a request that the user starts. It is cancelled on unmount and when `input` changes. */
export function useSuggestionRequest(input: unknown): SuggestionRequest {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useApiErrorMessage();
  const isOnline = useIsOnline();
  const [isPending, setIsPending] = useState(false);
  const controllerRef = useRef(new AbortController());

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    return () => controller.abort();
  }, [input]);

  const startRequest: SuggestionRequest['startRequest'] = (request, onSuccess) => {
    const { signal } = controllerRef.current;

    async function sendRequest(): Promise<void> {
      setIsPending(true);
      try {
        const result = await request(signal);
        if (!signal.aborted) {
          onSuccess(result);
        }
      } catch (error) {
        if (!signal.aborted) {
          const action = { label: t('common.retry'), onPress: () => void sendRequest() };
          showToast({ message: getErrorMessage(error), isError: true, action });
        }
      } finally {
        setIsPending(false);
      }
    }

    if (isOnline) {
      void sendRequest();
    } else {
      showToast({ message: t('planner.needsConnection'), isError: true });
    }
  };

  return { isPending, startRequest };
}
