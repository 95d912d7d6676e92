import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { WebPageProps } from '../../src/platform/webPage/webPage';

/** Renders the document's source as text, so that tests can search it. */
export function FakeWebPage({ html }: WebPageProps): ReactNode {
  return <Text>{html}</Text>;
}
