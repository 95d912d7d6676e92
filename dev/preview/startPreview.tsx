import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppContent } from '../../src/App';
import { ControlPanel } from './panel/ControlPanel';
import type { PreviewServices } from './previewServices';
import { createPreviewServices } from './previewServices';

const DEFAULT_API_PORT = 8000;

declare global {
  interface Window {
    /** The running preview's stand-ins, for browser tests and the console. */
    orlioPreview: PreviewServices;
    /** Set by a browser test to arrange the stand-ins before the app starts. */
    prepareOrlioPreview?: (services: PreviewServices) => Promise<void>;
  }
}

const searchParams = new URLSearchParams(window.location.search);

function getInsets(): { top: number; bottom: number; left: number; right: number } {
  const [top = 0, bottom = 0] = searchParams.get('insets')?.split(',').map(Number) ?? [];
  return { top, bottom, left: 0, right: 0 };
}

function Preview({ services }: { services: PreviewServices }): ReactNode {
  const panelElement = window.parent.document.getElementById('panel');
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={getInsets()}>
        <AppContent services={services} />
      </SafeAreaInsetsContext>
      {panelElement && createPortal(<ControlPanel services={services} />, panelElement)}
    </SafeAreaProvider>
  );
}

/** Renders the app. `?apiPort=` selects the server, and `?insets=top,bottom` sets safe areas. */
export async function startPreview(root: HTMLElement): Promise<void> {
  const apiPort = Number(searchParams.get('apiPort') ?? DEFAULT_API_PORT);
  const services = createPreviewServices(`http://${window.location.hostname}:${apiPort}`);
  window.orlioPreview = services;
  await window.prepareOrlioPreview?.(services);
  createRoot(root).render(<Preview services={services} />);
}
