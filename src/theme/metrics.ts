export const GUTTER = 16;
export const CARD_GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 54;
export const TAB_BAR_HEIGHT = 68;
export const MAX_CONTENT_WIDTH = 640;
export const ANIMATION_DURATION_MS = 220;

export const radii = {
  badge: 8,
  tile: 12,
  control: 16,
  card: 20,
  summaryCard: 24,
  round: 999,
};
