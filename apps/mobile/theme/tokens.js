export const SCREEN_PADDING = 16;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 680;

/** Below this width, layouts that sit side by side on other phones stack or shrink. */
export const NARROW_SCREEN_WIDTH = 350;

/** From this width, the tabs are a side rail and a list has its detail beside it. */
export const TABLET_WIDTH = 740;
/** From this width, the dispatch board has a side panel. */
export const WIDE_TABLET_WIDTH = 1100;

export const RADIUS = { block: 8, field: 12, card: 16, hero: 20, full: 999 };

/** A tone pairs a foreground with its container. The values are names of theme colours. */
export const TONES = {
  primary: { foreground: 'primary', container: 'primaryContainer' },
  solid: { foreground: 'onPrimary', container: 'primary' },
  solidSuccess: { foreground: 'onPrimary', container: 'success' },
  solidError: { foreground: 'onError', container: 'error' },
  tentative: { foreground: 'primary', container: 'surface', borderStyle: 'dashed' },
  offer: { foreground: 'primary', container: 'primaryContainer', borderStyle: 'solid' },
  quietOffer: { foreground: 'onSurfaceVariant', container: 'surface', borderStyle: 'solid' },
  success: { foreground: 'success', container: 'successContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  error: { foreground: 'error', container: 'errorContainer' },
  neutral: { foreground: 'onSurfaceVariant', container: 'surfaceVariant' },
  hero: { foreground: 'onHero', container: 'heroContainer' },
};

/** Returns the background and border of a container in `tone`. */
export function getToneStyle(colors, tone) {
  const { foreground, container, borderStyle } = TONES[tone];
  const border = borderStyle && { borderWidth: 1, borderStyle, borderColor: colors[foreground] };
  return { backgroundColor: colors[container], ...border };
}
