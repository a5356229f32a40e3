import type { ComponentType } from 'react';
import type { ServiceDependencies } from './serviceDependencies';

export type HapticEffect = 'selection' | 'success' | 'error';

export interface HtmlViewProps {
  /** A complete document. Its relative URLs resolve to the bundled font files. */
  html: string;
  title: string;
}

export interface DatePickerProps {
  label: string;
  value: Date;
  minimumDate: Date;
  onChange: (date: Date) => void;
  onClose: () => void;
}

/** Everything that the app takes from the platform it runs on. */
export interface AppDependencies extends ServiceDependencies {
  HtmlView: ComponentType<HtmlViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  playHaptic: (effect: HapticEffect) => void;
  /** Sets the colour scheme of system-drawn parts, such as the keyboard and the date picker. */
  setSystemAppearance: (appearance: 'system' | 'light' | 'dark') => void;
  hideLaunchScreen: () => void;
}
