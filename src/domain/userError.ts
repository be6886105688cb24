/** An expected refusal. Screens show the translation of `messageKey` in place of a generic error. */
export class UserError extends Error {
  constructor(
    /** A translation key with its namespace, such as `common:errors.readOnly`. */
    readonly messageKey: string,
    readonly messageValues: Record<string, string | number> = {},
  ) {
    super(messageKey);
    this.name = 'UserError';
  }
}
