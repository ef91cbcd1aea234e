import { createRoot } from 'react-dom/client';

import { Overlay, type OverlayProps } from './overlay';

/** Shows an overlay outside the app's React tree. Resolves to true when the user confirms. */
export function showOverlay(props: Omit<OverlayProps, 'onClose'>): Promise<boolean> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);

  return new Promise((resolve) => {
    function closeOverlay(isConfirmed: boolean): void {
      root.unmount();
      container.remove();
      resolve(isConfirmed);
    }
    root.render(<Overlay {...props} onClose={closeOverlay} />);
  });
}
