/**
 * A `Date` whose calendar and clock getters read UTC, so that date-fns formats it the same in any
 * timezone. @date-fns/tz is not used: on Hermes it constructs an `Intl.DateTimeFormat` that throws,
 * six times for each formatted value.
 */
export class UtcDate extends Date {
  override getFullYear = this.getUTCFullYear;
  override getMonth = this.getUTCMonth;
  override getDate = this.getUTCDate;
  override getDay = this.getUTCDay;
  override getHours = this.getUTCHours;
  override getMinutes = this.getUTCMinutes;
  override getSeconds = this.getUTCSeconds;
}
