/** The club's currency and time zone. Until someone has chosen them, the admin's own. */
export function proposedFor(club) {
  const { currency, timeZone } = club;
  if (club.confirmedAt) return { currency, timeZone };
  const isCurrencyChosen =
    club.isCurrencyFixed || club.givenCurrency || currency !== 'USD';
  const isZoneChosen = club.givenTimeZone || timeZone !== 'UTC';
  return {
    currency: isCurrencyChosen ? currency : (club.localCurrency ?? currency),
    timeZone: isZoneChosen
      ? timeZone
      : new Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
