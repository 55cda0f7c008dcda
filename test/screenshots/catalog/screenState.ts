import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {SearchOrigin} from '../../../src/features/location/searchArea';

/** Stands for a new account on each use, for a state whose steps change the account. */
export const UNIQUE_USER = 'unique';
/** The same, with a teacher profile. */
export const UNIQUE_ORGANIZER = 'unique-organizer';

export type ScreenState = {
  /** The test title and the directory under `screenshots/`. */
  name: string;
  /** `{name}` stands for the id of the event or profile that has this name. */
  path: string;
  /** The local part of an address at example.org. Without it, a guest opens the screen. */
  user?: string;
  /** The saved location. Defaults to Ljubljana. */
  origin?: SearchOrigin | null;
  /** Runs before the app starts. */
  network?: (page: Page) => Promise<unknown>;
  steps?: Array<(page: Page, t: TFunction) => Promise<unknown>>;
  /** Doubles the viewport height, to show content that would need scrolling. */
  isLong?: boolean;
};
