const MIN_DESKTOP_WIDTH = 800;

/** Shows the app in a frame of its own, so that its window has a phone's size. */
function showDesktopLayout(root: HTMLElement): void {
  const frameUrl = new URL(window.location.href);
  frameUrl.searchParams.set('insets', '32,24');
  const frame = Object.assign(document.createElement('iframe'), {
    className: 'phone',
    title: 'Orlio',
    src: frameUrl.href,
  });
  root.className = 'desktop';
  root.append(frame, Object.assign(document.createElement('aside'), { id: 'panel' }));
}

const root = document.getElementById('root') as HTMLElement;

if (window.innerWidth >= MIN_DESKTOP_WIDTH) {
  showDesktopLayout(root);
} else {
  const { startPreview } = await import('./startPreview');
  await startPreview(root);
}

export {};
