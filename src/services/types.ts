import type { ComponentType } from 'react';

import type { Appearance } from '../config/settings';
import type { Billing } from './billing/types';
import type { FileService } from './files/types';
import type { InflationSource } from './inflation/types';
import type { DatabaseFile } from './sqlite';

/** Dates are 'YYYY-MM-DD'. The picker stays mounted, and presents itself while `isOpen`. */
export type DatePickerProps = {
  isOpen: boolean;
  title: string;
  date: string;
  minDate?: string;
  maxDate?: string;
  onPick(date: string): void;
  /** Called after a pick and after a cancellation. */
  onClose(): void;
};

/** Everything that the app needs from its host. An entry point passes these to `createApp`. */
export type AppServices = {
  databaseFile: DatabaseFile;
  billing: Billing;
  files: FileService;
  inflationSource: InflationSource;
  DatePicker: ComponentType<DatePickerProps>;
  /** Resolves to the hexadecimal SHA-256 of `text`. */
  hashText(text: string): Promise<string>;
  isOnline(): Promise<boolean>;
  getNow(): Date;
  openExternalUrl(url: string): Promise<void>;
  /** Applies the appearance to native views, such as the keyboard and the date picker. */
  setNativeAppearance(appearance: Appearance): void;
};
