/** The key of an account's intake token in `secureStorage`. */
export function getIntakeTokenKey(userId: string): string {
  return `intakeToken.${userId}`;
}
