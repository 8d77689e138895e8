export default `
  create table routes (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users on delete cascade,
    created_at timestamptz(3) not null default now(),
    start_lat float8 not null,
    start_lng float8 not null,
    west float8 not null,
    south float8 not null,
    east float8 not null,
    north float8 not null,
    distance_m integer not null,
    elevation_gain_m integer,
    rating_count integer not null default 0,
    rating_sum integer not null default 0,
    download_count integer not null default 0,
    is_loop boolean not null,
    is_sample boolean not null default false,
    status text not null default 'active' check (status in ('active', 'hidden', 'deleted')),
    star_counts integer[] not null default '{0,0,0,0,0}',
    title text not null,
    place_name text,
    country_code text,
    preview text not null,
    description text
  );
  create index on routes (owner_id);

  create table geometries (
    geometry_key uuid primary key references routes on delete cascade,
    points bytea not null
  );

  create table uploaded_workouts (
    owner_id uuid not null references users on delete cascade,
    workout_hash text not null,
    route_id uuid not null,
    primary key (owner_id, workout_hash)
  );

  create table ratings (
    id uuid not null default gen_random_uuid(),
    route_id uuid not null references routes on delete cascade,
    user_id uuid not null references users on delete cascade,
    stars integer not null check (stars between 1 and 5),
    updated_at timestamptz(3) not null default now(),
    primary key (route_id, user_id)
  );
  create index on ratings (user_id);

  create table downloads (
    route_id uuid not null references routes on delete cascade,
    user_id uuid not null references users on delete cascade,
    primary key (route_id, user_id)
  );
  create index on downloads (user_id);

  create table reports (
    id uuid primary key default gen_random_uuid(),
    route_id uuid not null references routes on delete cascade,
    user_id uuid references users on delete set null,
    reason text not null,
    is_reviewed boolean not null default false,
    created_at timestamptz(3) not null default now(),
    unique (route_id, user_id)
  );
  create index on reports (user_id);

  create table blocks (
    user_id uuid not null references users on delete cascade,
    author_id uuid not null references users on delete cascade,
    primary key (user_id, author_id)
  );
  create index on blocks (author_id);
`;
