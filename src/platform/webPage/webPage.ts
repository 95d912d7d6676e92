import type { ComponentType } from 'react';

export interface WebPageProps {
  /** A complete document. It can load the app's fonts from `fonts/<PostScript name>.ttf`. */
  html: string;
  /** The name that a screen reader speaks. */
  title: string;
}

/** Shows a bundled page with scripts off. It may suspend while its library loads. */
export type WebPageComponent = ComponentType<WebPageProps>;
