/** A SQL expression for the `Publisher` with the id `businessIdSql`; null for a null id. */
export function buildPublisherSql(businessIdSql: string): string {
  return `(
    SELECT json_build_object(
      'id', publisher.id,
      'ownerId', publisher.owner_id,
      'name', publisher.name,
      'logoUrl', coalesce(publisher.logo_url, publisher.photo_urls[1]),
      'categoryName', category.name,
      'categoryIcon', category.icon,
      'ratingAvg', publisher.rating_avg,
      'ratingCount', publisher.rating_count
    )
    FROM businesses publisher
    JOIN categories category ON category.id = publisher.category_id
    WHERE publisher.id = ${businessIdSql}
  )`;
}
