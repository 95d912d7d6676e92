import type { ReactNode } from 'react';
import type { WebPageProps } from '../../../src/platform/webPage/webPage';

const FONT_URLS = import.meta.glob<string>('../../../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** Shows the page in an iframe with scripts off, and points its fonts at the preview's copies. */
export function StubWebPage({ html, title }: WebPageProps): ReactNode {
  const source = html.replace(
    /fonts\/[\w-]+\.ttf/g,
    path => FONT_URLS[`../../../assets/${path}`] ?? path,
  );
  return <iframe title={title} sandbox="allow-same-origin" srcDoc={source} style={frameStyle} />;
}

const frameStyle = { flex: 1, border: 0 };
