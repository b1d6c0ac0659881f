/** An expected failure whose cause is shown to the user. */
export class AppError extends Error {
  /**
   * @param {string} code Translation key of the user-facing message.
   * @param {string} message Technical description.
   * @param {{ values?: object, cause?: Error }} [options] values fills the message's placeholders.
   */
  constructor(code, message, { values = {}, cause } = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.values = values;
    this.cause = cause;
  }
}
