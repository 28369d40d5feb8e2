export const SCREEN_PADDING = 16;
/** What a tab's content leaves free at its end for the floating tab bar. */
export const TAB_BAR_CLEARANCE = 96;
/** On a tablet or in a browser, content stays this narrow. */
export const MAX_CONTENT_WIDTH = 640;
