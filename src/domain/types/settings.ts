export const MAX_DISPLAY_NAME_LENGTH = 40;

/** The account's single row of synced settings. */
export interface Settings {
  id: string;
  displayName: string;
  updatedAt: number;
}
