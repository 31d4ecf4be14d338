/** An error whose `message` is written for the app's users and may be displayed. */
export class UserError extends Error {}

export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserError ? error.message : fallbackMessage;
}
