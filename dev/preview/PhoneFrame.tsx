import type { CSSProperties, ReactElement } from 'react';

import { PHONE_VIEWPORT } from './phoneMetrics';

const BEZEL_WIDTH = 10;

const pageStyle: CSSProperties = { display: 'grid', placeItems: 'center', flex: 1, background: '#d9dcdb' };
const screenStyle: CSSProperties = {
  ...PHONE_VIEWPORT,
  maxHeight: `calc(100vh - ${4 * BEZEL_WIDTH}px)`,
  boxSizing: 'content-box',
  border: `${BEZEL_WIDTH}px solid #111`,
  borderRadius: 52,
};

/** Loads this page again in a phone-sized iframe, so that modals and window dimensions are phone-sized too. */
export function PhoneFrame(): ReactElement {
  return (
    <div style={pageStyle}>
      <iframe title="Safi" src={window.location.href} style={screenStyle} />
    </div>
  );
}
