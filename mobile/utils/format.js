/** Formats `value` with an explicit sign: "+0.40", "−0.65" or "0.00". */
export function formatSigned(value, fractionDigits) {
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  if (Number(magnitude) === 0) return magnitude;
  return `${value > 0 ? '+' : '−'}${magnitude}`;
}

function padNumber(value, length) {
  'worklet';
  return String(value).padStart(length, '0');
}

/** Formats a duration as "0:17.42", or "1:02:03.45" from one hour. Truncates, as a stopwatch does. */
export function formatDuration(durationMs, fractionDigits = 2) {
  'worklet';
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const prefix = hours > 0 ? `${hours}:${padNumber(minutes, 2)}` : minutes;
  const fraction = padNumber(Math.floor(durationMs % 1000), 3).slice(0, fractionDigits);
  return `${prefix}:${padNumber(totalSeconds % 60, 2)}${fraction && `.${fraction}`}`;
}
