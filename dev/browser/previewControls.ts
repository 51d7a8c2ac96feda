import type { FakeBilling, FakeBillingMode } from '../billing.fake';
import type { Seed } from '../seedDatabase';

/** Set `window.previewOptions` before the page loads. Chromium flows use it to start from a known state. */
export type PreviewOptions = {
  seed?: Seed;
  /** Runs after seeding, to damage or age the stored data. */
  setupSql?: string;
  billingMode?: FakeBillingMode;
};

/** `window.preview`: switches for the stand-ins, for use in the browser's console and in Chromium flows. */
type PreviewControls = {
  billing: FakeBilling;
  /** A statement that contains this text fails. */
  failingSql: string | null;
  /** A statement that contains this text never finishes. */
  stalledSql: string | null;
  isFileWriteFailing: boolean;
  /** The clock throws, which makes the editor fail to render. */
  isClockFailing: boolean;
};

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    preview: PreviewControls;
  }
}
