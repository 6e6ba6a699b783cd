const RANK_FORMAT = new Intl.NumberFormat('en-US');

export function formatRank(rank) {
  return RANK_FORMAT.format(rank);
}
