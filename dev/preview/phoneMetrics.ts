/** The screen and safe area of an iPhone 14, in points. */
export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** The same phone with Display Zoom on. */
export const NARROW_PHONE_VIEWPORT = { width: 320, height: 693 };
