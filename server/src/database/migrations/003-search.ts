// docs/search.md explains the indexes. A query uses one only if it repeats its expression exactly.
export default `
  alter table routes
    add column words tsvector not null,
    add column cover box[] not null;

  -- Uncompressed, so that search can read a piece of a line without unpacking all of it.
  alter table geometries alter points set storage external;

  -- Stereographic, so that a circle on the globe is a circle here. See discover/plane.ts.
  create function plane_point(lat float8, lng float8) returns point immutable parallel safe
    return point(
      tan(radians(90 - lat) / 2) * cos(radians(lng)),
      tan(radians(90 - lat) / 2) * sin(radians(lng)));

  -- A line across the antimeridian gets the whole width of the map.
  create function line_bounds(west float8, south float8, east float8, north float8)
    returns box immutable parallel safe
    return case when west <= east
      then box(point(west, south), point(east, north))
      else box(point(-180, south), point(180, north)) end;

  -- Unrated routes get distinct keys in id order, or a search would read them all as one tie.
  create function rating_key(rating_sum integer, rating_count integer, id uuid)
    returns point immutable parallel safe
    return point(case when rating_count > 0
      then (rating_sum + 6)::float8 / (rating_count + 2)
      else -('x' || left(id::text, 8))::bit(32)::bigint end, 0);

  create function date_key(created_at timestamptz) returns point immutable parallel safe
    return point(date_part('epoch', created_at - timestamptz '1970-01-01Z'), 0);

  -- x is 0 without altitudes, 1 flat, 2 rolling and 3 hilly; y is the plain average.
  create function terrain_and_stars(
    distance_m integer, elevation_gain_m integer, rating_sum integer, rating_count integer
  ) returns point immutable parallel safe
    return point(
      case
        when elevation_gain_m * 1000::bigint > distance_m * 25 then 3
        when elevation_gain_m * 1000::bigint >= distance_m * 10 then 2
        when elevation_gain_m is not null then 1
        else 0
      end,
      rating_sum::float8 / greatest(rating_count, 1));

  create index routes_search on routes using gist (
    plane_point(start_lat, start_lng),
    point(start_lng, start_lat),
    line_bounds(west, south, east, north),
    point(distance_m, 0),
    rating_key(rating_sum, rating_count, id),
    date_key(created_at),
    terrain_and_stars(distance_m, elevation_gain_m, rating_sum, rating_count),
    words
  ) where status = 'active';

  create index routes_by_length on routes (distance_m)
    include (elevation_gain_m, rating_sum, rating_count, is_loop, id)
    where status = 'active';
`;
