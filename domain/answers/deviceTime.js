const MINUTE_MS = 60_000;

const twoDigits = (number) => String(number).padStart(2, '0');

/** An instant as the device's own clock shows it, with its offset, such as "…T00:30:00.000+05:30". */
export const deviceTimestamp = (instant = new Date()) => {
  const ahead = -instant.getTimezoneOffset();
  const clock = new Date(instant.getTime() + ahead * MINUTE_MS).toISOString().slice(0, -1);
  const [hours, minutes] = [Math.floor(Math.abs(ahead) / 60), Math.abs(ahead) % 60];
  return `${clock}${ahead < 0 ? '-' : '+'}${twoDigits(hours)}:${twoDigits(minutes)}`;
};

/** The date on the device's own calendar. */
export const deviceDate = (instant) => deviceTimestamp(instant).slice(0, 10);
