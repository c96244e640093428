/** A value that passes the item. A timed step is not here, since it cannot be typed. */
export function goodValue({ kind, min, max, options, points, leastPoints }) {
  const reading = String(min ?? max ?? 1);
  if (kind === 'choice') return options.find(({ fails }) => !fails).label;
  if (kind === 'readings')
    return Array(leastPoints ?? points.length)
      .fill(reading)
      .join(';');
  return { bool: 'true', text: 'T-17', number: reading }[kind] ?? null;
}
