import type { ReactElement } from 'react';

const MAX_PHONE_WIDTH = 500;

export function isWideWindow(): boolean {
  return window.self === window.top && window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads the app in an iframe, so that modals and `useWindowDimensions` see a phone's viewport. */
export function PhoneFrame(): ReactElement {
  return (
    <main className="phone-frame">
      <iframe title="Airport Flight Info" src={window.location.href} allow="clipboard-write" />
      <p>Browser preview with sample data</p>
    </main>
  );
}
