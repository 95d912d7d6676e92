import { createParser } from 'eventsource-parser';
import { ApiError } from './ApiError';
import type { HttpClient } from './httpClient';
import { parseErrorBody } from './httpClient';
import { parseJson } from './parseJson';
import { runWithSignals } from './runWithSignals';

export interface EventStreamRequest {
  url: string;
  data: unknown;
  /** Receives each event's name and parsed JSON. If it throws, the request rejects with that error. */
  onEvent: (name: string | undefined, data: unknown) => void;
  signal: AbortSignal;
}

/**
 * Posts JSON and reads the reply as server-sent events. Resolves when the body ends, and rejects
 * with an `ApiError`. It uses XMLHttpRequest because React Native's `fetch` has no body stream.
 */
export function postEventStream(
  httpClient: HttpClient,
  request: EventStreamRequest,
): Promise<void> {
  return runWithSignals([request.signal, httpClient.session.signal], signal =>
    sendStreamRequest(httpClient, { ...request, signal }),
  );
}

function sendStreamRequest(
  { baseUrl, session }: HttpClient,
  { url, data, onEvent, signal }: EventStreamRequest,
): Promise<void> {
  const request = new XMLHttpRequest();
  const parser = createParser({ onEvent: event => onEvent(event.event, parseJson(event.data)) });
  let parsedLength = 0;

  return new Promise<void>((resolve, reject) => {
    function parseNewText(): void {
      if (request.status !== 200) {
        return;
      }
      const text = request.responseText.slice(parsedLength);
      parsedLength += text.length;
      try {
        parser.feed(text);
      } catch (error) {
        reject(error);
        request.abort();
      }
    }

    if (signal.aborted) {
      throw new ApiError('cancelled');
    }
    signal.addEventListener('abort', () => request.abort());
    request.open('POST', baseUrl + url);
    request.setRequestHeader('Accept', 'text/event-stream');
    request.setRequestHeader('Content-Type', 'application/json');
    request.setRequestHeader('X-Install-Id', session.installId);
    // React Native delivers a partial body only if `onprogress` is set before `send`.
    request.onprogress = parseNewText;
    request.onload = () => {
      parseNewText();
      if (request.status === 200) {
        resolve();
      } else {
        reject(parseErrorBody(parseJson(request.responseText)));
      }
    };
    request.onerror = () => reject(new ApiError('network'));
    request.ontimeout = () => reject(new ApiError('timeout'));
    request.onabort = () => reject(new ApiError('cancelled'));
    request.send(JSON.stringify(data));
  });
}
