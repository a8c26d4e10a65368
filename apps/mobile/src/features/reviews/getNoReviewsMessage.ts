export function getNoReviewsMessage(isBusinessOwner: boolean): string {
  return isBusinessOwner
    ? 'Ask your happy customers to leave the first one.'
    : 'Been a customer? Be the first to tell your neighbours.';
}
