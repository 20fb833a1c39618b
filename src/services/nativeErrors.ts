/** Tests the `code` that an Expo module gives the errors that it throws. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
