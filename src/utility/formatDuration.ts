/** "40 min", "8 h" or "7 h 02 min". */
export const formatDuration = (minutes: number): string => {
  const totalMinutes = Math.round(minutes)
  const hours = Math.floor(totalMinutes / 60)
  const remainder = totalMinutes % 60

  if (hours === 0) return `${remainder} min`

  return remainder === 0 ? `${hours} h` : `${hours} h ${String(remainder).padStart(2, '0')} min`
}
