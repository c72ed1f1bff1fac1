/** Splits `HH:mm`. */
export const clockTimeOf = (time: string) => ({
  hour: Number(time.slice(0, 2)),
  minute: Number(time.slice(3)),
});

export const twoDigits = (value: number) => String(value).padStart(2, '0');
