import type { ReactElement } from 'react';

// react-native-web renders a track, a thumb and a checkbox, with inline styles that imitate an old Android switch.
const STYLE = `
  div:has(> input[role='switch']) {
    width: 51px !important;
    height: 31px !important;
    > :nth-child(1) { height: 100%; border-radius: 16px !important; }
    > :nth-child(2) {
      top: 2px;
      inset-inline: 2px auto !important;
      width: 27px !important;
      height: 27px !important;
      margin: 0 !important;
      background: white !important;
    }
    &:has(> :checked) > :nth-child(2) { inset-inline-start: 22px !important; }
  }
`;

/** Makes switches look as they do on an iPhone. */
export function PhoneSwitchStyle(): ReactElement {
  return <style>{STYLE}</style>;
}
