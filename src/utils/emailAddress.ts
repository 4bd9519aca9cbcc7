const ZERO_WIDTH_SPACE = '\u200b';
const MAX_UNBROKEN_LENGTH = 24;

/** For display only: lets a long `email` wrap before `@` and the dots of its local part. */
export function formatEmailAddress(email: string): string {
  return email.length > MAX_UNBROKEN_LENGTH
    ? email.replace(/\.(?=.*@)|@/g, `${ZERO_WIDTH_SPACE}$&`)
    : email;
}
