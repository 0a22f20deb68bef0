/**
 * The drawing contract between the widget builders and both renderers (Kotlin Canvas, react-native-svg).
 * Lengths are in dp, colours are `#RRGGBB`, opacities are 0 to 1, and times are local-clock epoch ms.
 */

export type SizeDp = { width: number; height: number };

export type GradientStop = { offset: number; color: string; opacity: number };

export type Fill =
  | { kind: 'solid'; color: string; opacity: number }
  | {
      kind: 'linearGradient';
      x1: number;
      y1: number;
      x2: number;
      y2: number;
      stops: GradientStop[];
    };

/** Centred on the outline, with round caps and joins. */
export type Stroke = { color: string; opacity: number; width: number };

/** A Gaussian-blurred copy, drawn first, of the stroke (or of the fill or text when there is no stroke). */
export type Glow = { color: string; opacity: number; sigma: number };

/** A command is drawn while `visibleFrom <= now < visibleUntil`. */
export type Visibility = { visibleFrom?: number; visibleUntil?: number };

export type RectCommand = Visibility & {
  type: 'rect';
  x: number;
  y: number;
  width: number;
  height: number;
  cornerRadius: number;
  fill?: Fill;
  stroke?: Stroke;
  glow?: Glow;
};

export type PathCommand = Visibility & {
  type: 'path';
  /** Absolute `M`, `L`, `C` and `Z` commands, filled by the non-zero rule. */
  data: string;
  fill?: Fill;
  stroke?: Stroke;
  glow?: Glow;
};

/** One line in the system font with tabular figures. `y` is the baseline; `align` anchors `x`. */
export type TextCommand = Visibility & {
  type: 'text';
  text: string;
  x: number;
  y: number;
  fontSize: number;
  fontWeight: 400 | 500 | 700;
  align: 'left' | 'center' | 'right';
  color: string;
  opacity: number;
  /** The Kotlin renderer reduces `fontSize` when the measured text is wider. */
  maxWidth: number;
  glow?: Glow;
};

export type ImageSource = { kind: 'png'; base64: string } | { kind: 'photo'; fileName: string };

/** Centre-cropped to its rectangle. A photo whose file is missing draws nothing. */
export type ImageCommand = Visibility & {
  type: 'image';
  source: ImageSource;
  x: number;
  y: number;
  width: number;
  height: number;
  cornerRadius: number;
  opacity: number;
};

export type DrawCommand = RectCommand | PathCommand | TextCommand | ImageCommand;

export const WIDGET_COMMANDS = ['cycleTimeframe', 'flipPage', 'togglePrivacy', 'refresh'] as const;
export type WidgetCommand = (typeof WIDGET_COMMANDS)[number];

/** `label` is the tap target's accessibility label. */
export type TapAction =
  | { kind: 'openLink'; url: string; label: string }
  | { kind: 'configure'; label: string }
  | { kind: 'runCommand'; command: WidgetCommand; label: string };

export type TapTarget = 'body' | 'center' | 'settings' | 'privacy' | 'refresh';

/** The first visible entry is announced, so the label turns stale together with the drawing. */
export type AccessibilityLabel = Visibility & { text: string };

export type DisplayList = SizeDp & {
  commands: DrawCommand[];
  accessibilityLabels: AccessibilityLabel[];
  /** A target without an action is hidden. */
  tapActions: Partial<Record<TapTarget, TapAction>>;
};

export type WidgetRecord = { portrait: DisplayList; landscape: DisplayList };

export function isVisibleAt({ visibleFrom, visibleUntil }: Visibility, time: number): boolean {
  return (visibleFrom ?? -Infinity) <= time && time < (visibleUntil ?? Infinity);
}
