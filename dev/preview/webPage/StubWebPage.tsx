import type { ReactNode } from 'react';
import type { WebPageProps } from '../../../src/platform/webPage/webPage';

const FONT_URLS: Record<string, URL> = {
  'fonts/BricolageGrotesque-Regular.ttf': new URL(
    '../../../assets/fonts/BricolageGrotesque-Regular.ttf',
    import.meta.url,
  ),
  'fonts/BricolageGrotesque-Bold.ttf': new URL(
    '../../../assets/fonts/BricolageGrotesque-Bold.ttf',
    import.meta.url,
  ),
};

/** Shows the page in an iframe with scripts off, and points its fonts at the preview's copies. */
export function StubWebPage({ html, title }: WebPageProps): ReactNode {
  const source = html.replace(/fonts\/[\w-]+\.ttf/g, path => FONT_URLS[path]?.href ?? path);
  return <iframe title={title} sandbox="allow-same-origin" srcDoc={source} style={frameStyle} />;
}

const frameStyle = { flex: 1, border: 0 };
