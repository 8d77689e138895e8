// The filters are keys, which a btree tests many times faster than it can hand a row to a filter.
// The rest is what the sorts and these expressions need, so that the table is not read.
export default `
  drop index routes_by_length;

  create index routes_by_length on routes (
    distance_m,
    ((terrain_and_stars(distance_m, elevation_gain_m, rating_sum, rating_count))[0]),
    ((terrain_and_stars(distance_m, elevation_gain_m, rating_sum, rating_count))[1]),
    is_loop
  ) include (elevation_gain_m, rating_sum, rating_count, id, created_at, start_lat, start_lng)
    where status = 'active';
`;
