/** Formats 12345 as "12,345". Avoids Intl, which in Hermes calls into the platform for each row. */
export function formatRank(rank) {
  return String(rank).replace(/\B(?=(\d{3})+$)/g, ',');
}
